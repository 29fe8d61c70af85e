import { useCallback, useEffect, useState } from 'react';

import { openDatabase } from '@/services/storage/database';
import type { Database } from '@/services/storage/types';
import type { KeyValueStore } from '@/services/types';

type DatabaseHandle = {
  /** Null until the first open has finished. */
  database: Database | null;
  reopenDatabase(): void;
};

export function useOpenDatabase(store: KeyValueStore): DatabaseHandle {
  const [database, setDatabase] = useState<Database | null>(null);

  const reopenDatabase = useCallback((): void => {
    void openDatabase(store, new Date()).then(setDatabase);
  }, [store]);
  useEffect(reopenDatabase, [reopenDatabase]);

  return { database, reopenDatabase };
}
