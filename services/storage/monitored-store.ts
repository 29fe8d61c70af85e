import type { StorageProblem } from '@/services/storage/types';
import type { KeyValueStore } from '@/services/types';

export type MonitoredStore = KeyValueStore & { reportProblem(problem: StorageProblem): void };

/** Reports every failed call of `store` as a problem, and still rejects. */
export function monitorStore(
  store: KeyValueStore,
  reportProblem: (problem: StorageProblem) => void,
): MonitoredStore {
  async function runCall<Result>(
    problem: StorageProblem,
    call: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await call();
    } catch (error) {
      reportProblem(problem);
      throw error;
    }
  }

  return {
    getItem: (key) => runCall('readFailed', () => store.getItem(key)),
    getAllKeys: () => runCall('readFailed', () => store.getAllKeys()),
    setItem: (key, value) => runCall('writeFailed', () => store.setItem(key, value)),
    removeItem: (key) => runCall('writeFailed', () => store.removeItem(key)),
    reportProblem,
  };
}

/** The rejection handler of a step that may fail: the monitored store has reported the failure. */
export function ignoreReportedError(): void {}
