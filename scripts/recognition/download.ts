import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';

import classifierSource from '@/assets/models/classifier.json';
import { getModelPath } from '@/scripts/recognition/model-paths';

type DownloadOptions = {
  url: string;
  byteCount: number;
  sha256: string;
  outputPath: string;
  timeoutMs: number;
  isOffline: boolean;
};

const DOWNLOAD_TIMEOUT_MS = 120_000;

function getSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

async function fetchBytes(url: string, timeoutMs: number): Promise<Uint8Array> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    // fetch reports every network error as "fetch failed", with the reason in `cause`.
    const { message, cause } = error as Error;
    const reason = signal.aborted ? `timeout after ${timeoutMs} ms` : (cause ?? message);
    throw new Error(`Download of ${url} failed: ${reason}.`);
  }
}

async function writeFileAtomically(outputPath: string, bytes: Uint8Array): Promise<void> {
  const temporaryPath = `${outputPath}.download`;
  try {
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Rejects with the cause and leaves `outputPath` unchanged unless the digest is correct. */
export async function downloadVerifiedFile(
  options: DownloadOptions,
): Promise<'downloaded' | 'upToDate'> {
  const { url, byteCount, sha256, outputPath, timeoutMs, isOffline } = options;
  if (existsSync(outputPath) && getSha256(await readFile(outputPath)) === sha256) return 'upToDate';
  if (isOffline) {
    throw new Error(
      `EXPO_OFFLINE=1 forbids the download, and ${outputPath} is missing or does not have SHA-256 ${sha256}.`,
    );
  }

  const bytes = await fetchBytes(url, timeoutMs);
  if (bytes.length !== byteCount) {
    throw new Error(`${url} has ${bytes.length} bytes; expected ${byteCount}.`);
  }
  if (getSha256(bytes) !== sha256) {
    throw new Error(`${url} has SHA-256 ${getSha256(bytes)}; expected ${sha256}.`);
  }
  await writeFileAtomically(outputPath, bytes);
  return 'downloaded';
}

export function downloadClassifier(): Promise<'downloaded' | 'upToDate'> {
  return downloadVerifiedFile({
    ...classifierSource,
    outputPath: getModelPath('classifier'),
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    isOffline: process.env.EXPO_OFFLINE === '1',
  });
}
