import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';

import { useRecognizer } from '@/contexts/recognizer-context';

const MODEL_LOAD_TIMEOUT_MS = 30_000;

type ModelLoading = { status: 'loading' | 'loaded' | 'failed'; retry(): void };

/** Home starts the load, so the models are normally ready before a round begins. */
export function useModelLoading(): ModelLoading {
  const recognizer = useRecognizer();
  const [status, setStatus] = useState<ModelLoading['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const loading = pTimeout(recognizer.loadModels(), { milliseconds: MODEL_LOAD_TIMEOUT_MS });
    loading.then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
    return () => loading.clear();
  }, [recognizer, status]);

  return { status, retry: () => setStatus('loading') };
}
