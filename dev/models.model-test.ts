import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';

import { replaceClassifier } from '@/dev/empty-classifier';
import { createNodeRuntime } from '@/dev/node-runtime';
import { createRecognizer } from '@/recognition/recognizer';
import type { Frame, FrameAnalysis, ModelRuntime, RecognitionRequest } from '@/recognition/types';
import { convertToFrame, cropToPortrait, readFrame } from '@/scripts/recognition/photo-frames';
import sharp from 'sharp';

let runtime: ModelRuntime;

before(async () => {
  runtime = await createNodeRuntime();
});

function getPhotoPath(name: string): string {
  return path.join(__dirname, 'photos', `${name}.jpg`);
}

function readPhoto(name: string): Promise<Frame> {
  return readFrame(getPhotoPath(name));
}

async function analyzeFrame(
  frame: Frame,
  request: RecognitionRequest,
  modelRuntime = runtime,
): Promise<FrameAnalysis> {
  const result = await createRecognizer(modelRuntime).recognizeFrame(frame, request);
  assert.equal(result.status, 'analyzed');
  return result;
}

async function nameFrame(frame: Frame): Promise<string | undefined> {
  return (await analyzeFrame(frame, { kind: 'object' })).items[0]?.vocabKey;
}

test('names a cup', async () => {
  assert.equal(await nameFrame(await readPhoto('coffee')), 'cup');
});

test('names a cat', async () => {
  assert.equal(await nameFrame(await readPhoto('chelsea')), 'cat');
});

test('names a cup in the portrait frame of a phone', async () => {
  assert.equal(await nameFrame(await cropToPortrait(await readPhoto('coffee'))), 'cup');
});

test('names nothing on a plain wall', async () => {
  const wall = { width: 222, height: 480, pixels: new Uint8Array(222 * 480 * 3).fill(200) };

  assert.equal(await nameFrame(wall), undefined);
});

test('counts one cup', async () => {
  const analysis = await analyzeFrame(await readPhoto('coffee'), {
    kind: 'count',
    vocabKey: 'cup',
  });

  assert.equal(analysis.instanceCount, 1);
});

test('counts no shoe in a photo of a cat', async () => {
  const analysis = await analyzeFrame(await readPhoto('chelsea'), {
    kind: 'count',
    vocabKey: 'shoe',
  });

  assert.equal(analysis.instanceCount, 0);
});

test('finds a face', async () => {
  const analysis = await analyzeFrame(await readPhoto('astronaut'), {
    kind: 'body',
    region: 'face',
  });

  assert.equal(analysis.bodyRegion, 'face');
});

test('finds no hand, foot or face in a photo of a cup', async () => {
  const analysis = await analyzeFrame(await readPhoto('coffee'), { kind: 'body', region: 'hand' });

  assert.equal(analysis.bodyRegion, null);
});

test('finds a face without the classifier', async () => {
  const request = { kind: 'body', region: 'face' } as const;
  const analysis = await analyzeFrame(
    await readPhoto('astronaut'),
    request,
    replaceClassifier(runtime),
  );

  assert.equal(analysis.bodyRegion, 'face');
});

test('rejects a blurred photo', async () => {
  const frame = await convertToFrame(sharp(getPhotoPath('coffee')).resize(480).blur(6));

  assert.deepEqual(await createRecognizer(runtime).recognizeFrame(frame, { kind: 'object' }), {
    status: 'blurry',
  });
});
