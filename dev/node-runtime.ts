import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { loadLiteRt } from '@litertjs/core';

import { createLiteRtRuntime } from '@/dev/litert-runtime';
import type { ModelRuntime } from '@/recognition/types';
import { getModelPath, PROJECT_DIRECTORY } from '@/scripts/recognition/model-paths';

const WASM_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/@litertjs/core/wasm');

/** LiteRT.js loads its Emscripten script as a web worker does, and expects `self.ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateScript = compileFunction(source, ['require', '__filename', '__dirname']);
  Object.assign(globalThis, { ModuleFactory: evaluateScript(require, scriptPath, WASM_DIRECTORY) });
}

/**
 * Runs the files in assets/models under Node. Call it once per process. LiteRT.js logs a harmless
 * WebGPU failure on start.
 */
export async function createNodeRuntime(): Promise<ModelRuntime> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(WASM_DIRECTORY);
  return createLiteRtRuntime(async (name) => new Uint8Array(await readFile(getModelPath(name))));
}
