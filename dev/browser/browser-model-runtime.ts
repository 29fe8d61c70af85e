import { loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';
import { once } from 'remeda';

import { createLiteRtRuntime } from '@/dev/litert-runtime';
import { MODEL_ASSETS, replaceMissingClassifier } from '@/dev/model-assets';
import type { ModelRuntime } from '@/recognition/types';

/** Runs the phone's `.tflite` files on LiteRT.js, whose WebAssembly files are in `dev/public/`. */
export function createBrowserModelRuntime(): ModelRuntime {
  const loadLiteRtOnce = once(() => loadLiteRt('/litert/'));

  return replaceMissingClassifier(
    createLiteRtRuntime(async (name) => {
      await loadLiteRtOnce();
      const response = await fetch(Asset.fromModule(MODEL_ASSETS[name]!).uri);
      return new Uint8Array(await response.arrayBuffer());
    }),
  );
}
