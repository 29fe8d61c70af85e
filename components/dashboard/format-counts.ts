import type { TFunction } from 'i18next';

type Counts = { foundCount: number; saidCount: number };

/** "Found 4 times · Said once". A word that was never said gets no remark about it. */
export function formatCounts(t: TFunction, { foundCount, saidCount }: Counts): string {
  const foundText = t('dashboard.words.foundCount', { count: foundCount });
  if (saidCount === 0) return foundText;
  return `${foundText} · ${t('dashboard.words.saidCount', { count: saidCount })}`;
}
