import type { KeyValueStore } from '@/services/types';

/** The size of Android's CursorWindow. A larger value can be written, but not read. */
const MAX_READ_BYTES = 2 * 1024 * 1024;

/** Assign to a field to inject that fault. */
type StoreFaults = {
  /** Every read rejects. */
  failReads: boolean;
  /** Every write and removal rejects. */
  failWrites: boolean;
  /** Reads of these keys reject. */
  unreadableKeys: string[];
  /** Writes and removals that still succeed. At 0 they all reject, as if the app was killed. */
  remainingWriteCount: number;
  /** A write that grows the store beyond this rejects: Android's total cap, or a full disk. */
  capacityBytes: number;
  /** Awaited before every call, to delay or interleave calls. */
  waitBeforeCall: ((key: string | null) => Promise<void>) | null;
};

export type MemoryStore = KeyValueStore & {
  faults: StoreFaults;
  getEntries(): Record<string, string>;
  getByteCount(): number;
};

/** A store with Android's size limits and iOS's atomicity, which covers one key at a time. */
export function createMemoryStore(initialEntries: Record<string, string> = {}): MemoryStore {
  const values = new Map(Object.entries(initialEntries));
  const faults: StoreFaults = {
    failReads: false,
    failWrites: false,
    unreadableKeys: [],
    remainingWriteCount: Infinity,
    capacityBytes: Infinity,
    waitBeforeCall: null,
  };

  function getByteCount(): number {
    return [...values.values()].reduce((total, value) => total + countBytes(value), 0);
  }

  function assertWritable(key: string): void {
    if (faults.failWrites || faults.remainingWriteCount <= 0) {
      throw new Error(`Injected write failure for key "${key}".`);
    }
    faults.remainingWriteCount -= 1;
  }

  function assertCapacity(key: string, value: string): void {
    if (faults.capacityBytes === Infinity) return;
    const addedByteCount = countBytes(value) - countBytes(values.get(key) ?? '');
    if (addedByteCount > 0 && getByteCount() + addedByteCount > faults.capacityBytes) {
      throw new Error(`The store is full: capacityBytes is ${faults.capacityBytes}.`);
    }
  }

  return {
    faults,
    getByteCount,
    getEntries: () => Object.fromEntries(values),
    async getAllKeys() {
      await faults.waitBeforeCall?.(null);
      if (faults.failReads) throw new Error('Injected read failure for the key list.');
      return [...values.keys()];
    },
    async getItem(key) {
      await faults.waitBeforeCall?.(key);
      if (faults.failReads || faults.unreadableKeys.includes(key)) {
        throw new Error(`Injected read failure for key "${key}".`);
      }
      const value = values.get(key) ?? null;
      if (value !== null && exceedsReadLimit(value)) {
        throw new Error(`The value of key "${key}" exceeds ${MAX_READ_BYTES} bytes.`);
      }
      return value;
    },
    async setItem(key, value) {
      await faults.waitBeforeCall?.(key);
      assertWritable(key);
      assertCapacity(key, value);
      values.set(key, value);
    },
    async removeItem(key) {
      await faults.waitBeforeCall?.(key);
      assertWritable(key);
      values.delete(key);
    },
  };
}

function countBytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

function exceedsReadLimit(value: string): boolean {
  // A UTF-16 code unit takes at most 3 bytes in UTF-8, so a short value needs no encoding.
  return value.length * 3 > MAX_READ_BYTES && countBytes(value) > MAX_READ_BYTES;
}
