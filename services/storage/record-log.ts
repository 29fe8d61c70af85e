import type { z } from 'zod';

import { formatNumberedKey, listKeyIndexes, MAX_RECORDS_PER_KEY } from '@/services/storage/format';
import type { MonitoredStore } from '@/services/storage/monitored-store';
import { applyChanges, RecordList } from '@/services/storage/record-list';
import { runAllSteps } from '@/services/storage/run-all-steps';

const RECENT_KEY_COUNT = 2;

type ChildRecord = { id: string; childId: string };

/** Sessions or Finds, oldest first, spread over numbered keys. Calls must not overlap. */
export class RecordLog<Item extends ChildRecord> {
  private keyIndexes: number[] | null = null;
  private readonly listsByIndex = new Map<number, RecordList<Item>>();

  constructor(
    private readonly store: MonitoredStore,
    private readonly baseKey: string,
    private readonly schema: z.ZodType<Item>,
  ) {}

  async appendRecord(record: Item): Promise<void> {
    const validRecord = this.schema.parse(record);
    const indexes = await this.getKeyIndexes();
    const newestIndex = Math.max(0, ...indexes);
    const isFull = (await this.getList(newestIndex).readRecords()).length >= MAX_RECORDS_PER_KEY;
    const index = isFull ? newestIndex + 1 : newestIndex;

    await this.getList(index).updateRecords((records) => [...records, validRecord]);
    if (!indexes.includes(index)) indexes.push(index);
  }

  /** Does nothing when no record has `id`. */
  async updateRecord(id: string, changes: Partial<Item>): Promise<void> {
    const list = await this.findList(id);
    await list?.updateRecords((records) =>
      records.map((record) =>
        record.id === id ? applyChanges(this.schema, record, changes) : record,
      ),
    );
  }

  async removeRecord(id: string): Promise<void> {
    const list = await this.findList(id);
    await list?.removeRecords((record) => record.id === id);
  }

  async removeChildRecords(childId: string): Promise<void> {
    const removeFromKey = (index: number): Promise<void> =>
      this.getList(index).removeRecords((record) => record.childId === childId);
    await runAllSteps((await this.getKeyIndexes()).map((index) => () => removeFromKey(index)));
  }

  /** Every child's records in the two newest keys. A key that cannot be read is left out. */
  async readRecentRecords(): Promise<Item[]> {
    const indexes = (await this.getKeyIndexes()).slice(-RECENT_KEY_COUNT);
    let records: Item[] = [];
    for (const index of indexes) {
      const list = this.getList(index);
      records = records.concat(await list.readRecords().catch(() => []));
    }
    return records;
  }

  /** Reads every key from the store and caches none, so memory does not grow with the log. */
  async readChildRecords(childId: string): Promise<Item[]> {
    const childRecords: Item[] = [];
    for (const index of await this.getKeyIndexes()) {
      const records = await this.createList(index).readRecords();
      childRecords.push(...records.filter((record) => record.childId === childId));
    }
    return childRecords;
  }

  private async findList(id: string): Promise<RecordList<Item> | null> {
    for (const index of [...(await this.getKeyIndexes())].reverse()) {
      const list = this.getList(index);
      if ((await list.readRecords()).some((record) => record.id === id)) return list;
    }
    return null;
  }

  private async getKeyIndexes(): Promise<number[]> {
    this.keyIndexes ??= listKeyIndexes(this.baseKey, await this.store.getAllKeys());
    return this.keyIndexes;
  }

  /** Only the lists of the newest keys are kept. */
  private getList(index: number): RecordList<Item> {
    const list = this.listsByIndex.get(index) ?? this.createList(index);
    const oldestRecentIndex = this.keyIndexes?.at(-RECENT_KEY_COUNT) ?? 0;
    if (index >= oldestRecentIndex) this.listsByIndex.set(index, list);
    return list;
  }

  private createList(index: number): RecordList<Item> {
    return new RecordList(this.store, formatNumberedKey(this.baseKey, index), this.schema);
  }
}
