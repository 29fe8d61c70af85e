import { encodeValue, formatNumberedKey, listKeyIndexes } from '@/services/storage/format';
import { runAllSteps } from '@/services/storage/run-all-steps';
import type { KeyValueStore } from '@/services/types';

const KEY_PREFIX = 'quarantine:';
/** Exists until a parent has dismissed the message, so that the message survives a restart. */
const NOTICE_KEY = 'quarantineNotice';

/** Copies each text verbatim to its own key. A retry does not copy a text twice. */
export async function quarantineTexts(
  store: KeyValueStore,
  sourceKey: string,
  texts: string[],
): Promise<void> {
  const baseKey = `${KEY_PREFIX}${sourceKey}:copy`;
  const indexes = listKeyIndexes(baseKey, await store.getAllKeys());
  const copiedTexts = await Promise.all(
    indexes.map((index) => store.getItem(formatNumberedKey(baseKey, index))),
  );
  const newTexts = texts.filter((text) => !copiedTexts.includes(text));
  const firstFreeIndex = Math.max(-1, ...indexes) + 1;

  await store.setItem(NOTICE_KEY, encodeValue([]));
  for (const [offset, text] of newTexts.entries()) {
    await store.setItem(formatNumberedKey(baseKey, firstFreeIndex + offset), text);
  }
}

export async function removeQuarantinedTexts(store: KeyValueStore, childId: string): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await runAllSteps(
    keys.map((key) => async () => {
      const text = await store.getItem(key);
      if (text?.includes(childId)) await store.removeItem(key);
    }),
  );
}

export async function hasQuarantineNotice(store: KeyValueStore): Promise<boolean> {
  return (await store.getItem(NOTICE_KEY)) !== null;
}

export function removeQuarantineNotice(store: KeyValueStore): Promise<void> {
  return store.removeItem(NOTICE_KEY);
}
