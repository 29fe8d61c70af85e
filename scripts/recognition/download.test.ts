import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInThisContext } from 'node:vm';

import { downloadVerifiedFile } from '@/scripts/recognition/download';

const HELLO_SHA256 = '2cf24dba5fb0a30e26e83b2ac5b9e29e1b161e5c1fa7425e73043362938b9824';

// jest-expo replaces fetch with a mock of Expo's, whereas the script runs on Node's.
Object.assign(globalThis, runInThisContext('({ fetch, AbortSignal })'));

let server: Server;
let outputDirectory: string;
let outputPath: string;
const handleRequest = jest.fn<void, Parameters<RequestListener>>();

function download(overrides: { timeoutMs?: number; isOffline?: boolean } = {}) {
  return downloadVerifiedFile({
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/model.tflite`,
    byteCount: 5,
    sha256: HELLO_SHA256,
    outputPath,
    timeoutMs: 60_000,
    isOffline: false,
    ...overrides,
  });
}

beforeEach(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'download-'));
  outputPath = path.join(outputDirectory, 'model.tflite');
  handleRequest.mockReset().mockImplementation((_, response) => response.end('hello'));
  server = createServer(handleRequest);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
});

afterEach(async () => {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
  rmSync(outputDirectory, { recursive: true });
});

test('saves a file that has the expected digest', async () => {
  expect(await download()).toBe('downloaded');
  expect(readFileSync(outputPath, 'utf8')).toBe('hello');
  expect(readdirSync(outputDirectory)).toEqual(['model.tflite']);
});

test('makes no request when the existing file has the expected digest', async () => {
  writeFileSync(outputPath, 'hello');

  expect(await download()).toBe('upToDate');
  expect(handleRequest).not.toHaveBeenCalled();
});

test('replaces an existing file that has another digest', async () => {
  writeFileSync(outputPath, 'other');

  await download();

  expect(readFileSync(outputPath, 'utf8')).toBe('hello');
});

test('rejects without a request when offline', async () => {
  await expect(download({ isOffline: true })).rejects.toThrow('EXPO_OFFLINE=1');
  expect(handleRequest).not.toHaveBeenCalled();
});

test('rejects when the server does not reply before the timeout', async () => {
  handleRequest.mockImplementation(() => {});

  await expect(download({ timeoutMs: 50 })).rejects.toThrow('timeout after 50 ms');
});

test.each<[string, RequestListener, string]>([
  ['an HTTP error', (_, response) => response.writeHead(404).end(), 'HTTP status 404'],
  ['a wrong size', (_, response) => response.end('hell'), 'has 4 bytes; expected 5'],
  ['a wrong digest', (_, response) => response.end('jello'), `expected ${HELLO_SHA256}`],
  ['a closed connection', (request) => request.destroy(), 'other side closed'],
])('rejects %s and changes no file', async (_, listener, expectedMessage) => {
  writeFileSync(outputPath, 'other');
  handleRequest.mockImplementation(listener);

  await expect(download()).rejects.toThrow(expectedMessage);
  expect(readFileSync(outputPath, 'utf8')).toBe('other');
  expect(readdirSync(outputDirectory)).toEqual(['model.tflite']);
});
