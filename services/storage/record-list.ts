import type { z } from 'zod';

import { decodeValue, encodeValue, type DecodedValue } from '@/services/storage/format';
import { ignoreReportedError, type MonitoredStore } from '@/services/storage/monitored-store';
import { quarantineTexts } from '@/services/storage/quarantine';

/** The records of one key, cached after the first successful read. Calls must not overlap. */
export class RecordList<Item extends object> {
  private cachedValue: DecodedValue<Item> | null = null;

  constructor(
    private readonly store: MonitoredStore,
    private readonly key: string,
    private readonly schema: z.ZodType<Item>,
  ) {}

  /** Null until a read has succeeded. */
  getCachedRecords(): Item[] | null {
    return this.cachedValue?.records ?? null;
  }

  async readRecords(): Promise<Item[]> {
    if (this.cachedValue) return this.cachedValue.records;

    const value = decodeValue(await this.store.getItem(this.key), this.schema);
    this.cachedValue = value;
    if (value.rejectedTexts.length > 0) {
      this.store.reportProblem('dataQuarantined');
      await this.writeRecords(value.records).catch(ignoreReportedError);
    }
    return value.records;
  }

  /** Reads first, so a key that cannot be read is never overwritten. */
  async updateRecords(update: (records: Item[]) => Item[]): Promise<void> {
    await this.writeRecords(update(await this.readRecords()));
  }

  /** Writes only if the key holds a matching record or a text that is not yet quarantined. */
  async removeRecords(isMatch: (record: Item) => boolean): Promise<void> {
    const records = await this.readRecords();
    if (records.some(isMatch) || this.cachedValue?.rejectedTexts.length) {
      await this.writeRecords(records.filter((record) => !isMatch(record)));
    }
  }

  private async writeRecords(records: Item[]): Promise<void> {
    const rejectedTexts = this.cachedValue?.rejectedTexts ?? [];
    if (rejectedTexts.length > 0) await quarantineTexts(this.store, this.key, rejectedTexts);

    if (records.length === 0) await this.store.removeItem(this.key);
    else await this.store.setItem(this.key, encodeValue(records));
    this.cachedValue = { records, rejectedTexts: [] };
  }
}

/** Throws when the result is invalid. Keeps the fields of `record` that `schema` does not know. */
export function applyChanges<Item extends object>(
  schema: z.ZodType<Item>,
  record: Item,
  changes: Partial<NoInfer<Item>>,
): Item {
  return { ...record, ...schema.parse({ ...record, ...changes }) };
}
