import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import serveFiles from 'serve-handler';

import { copyLiteRtFiles } from '@/scripts/copy-litert-files';

type PreviewServer = { url: string; close(): Promise<void> };

/** Exports the dev entry for the browser and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sayfari-preview-'));
  await copyLiteRtFiles();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = createServer((request, response) =>
    serveFiles(request, response, { public: outputDirectory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
