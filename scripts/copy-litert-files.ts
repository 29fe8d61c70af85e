import { cp } from 'node:fs/promises';

/** The browser preview loads LiteRT's WebAssembly files from `/litert/`. */
export function copyLiteRtFiles(): Promise<void> {
  return cp('node_modules/@litertjs/core/wasm', 'dev/public/litert', { recursive: true });
}
