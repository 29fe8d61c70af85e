import { readFileSync } from 'node:fs';
import path from 'node:path';

import { toKebabCase } from 'remeda';
import { z } from 'zod';

import { VOCABULARY, type VocabItem } from '@/content/vocabulary';

const photoSchema = z.object({
  path: z.string(),
  group: z.string(),
  label: z.string(),
  count: z.number().int().nullish(),
  source: z.string().default('unknown'),
});

export type Photo = z.infer<typeof photoSchema>;

export const NAMING_GROUPS = ['clothes', 'furniture', 'object'];

/** Manifests use the vocabulary key in kebab case, except for these words. */
const LABEL_BY_VOCAB_KEY: Record<string, string> = {
  couch: 'sofa',
  teddy: 'teddy-bear',
  orangeFruit: 'orange',
};

const EQUIVALENT_LABELS: Record<string, string> = {
  't-shirt': 'shirt',
  sandal: 'shoe',
  boot: 'shoe',
  desk: 'table',
};

export function readManifest(photoDirectory: string): Photo[] {
  const text = readFileSync(path.join(photoDirectory, 'manifest.json'), 'utf8');
  return z.array(photoSchema).parse(JSON.parse(text));
}

export function getManifestLabel(vocabKey: string): string {
  return LABEL_BY_VOCAB_KEY[vocabKey] ?? toKebabCase(vocabKey);
}

/** Equivalent labels, such as `desk` and `table`, have the same canonical label. */
export function getCanonicalLabel(label: string): string {
  return EQUIVALENT_LABELS[label] ?? getManifestLabel(label);
}

export function findItemByLabel(label: string): VocabItem | undefined {
  return VOCABULARY.find(
    ({ key, category }) =>
      category !== 'color' && getManifestLabel(key) === getCanonicalLabel(label),
  );
}

/** The vocabulary key of `label`, if Numbers requests that word. */
export function findCountableKey(label: string): string | undefined {
  const item = findItemByLabel(label);
  return item?.maxCount ? item.key : undefined;
}
