// The entry point of the `node --jitless --expose-gc` process that benchmark-tap.ts starts.
import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';

import { groupBy, mapValues } from 'remeda';

import { createRecognizer } from '@/recognition/recognizer';
import type { Frame, RecognitionRequest } from '@/recognition/types';
import { getQuantile } from '@/scripts/recognition/statistics';

export type RecordedTap = {
  frame: Frame;
  request: RecognitionRequest;
  /** The outputs of each model run, in order. */
  modelOutputs: Float32Array[][];
};

type Timing = { kind: string; wallMs: number; cpuMs: number };

const TIMED_TAPS_PER_KIND = 60;
const MEMORY_FRAME_COUNT = 1000;
const MAX_MEDIAN_MS = 60;
/** Retaining the pixels of only four frames would exceed this. */
const MAX_MEMORY_GROWTH_BYTES = 1_000_000;

let pendingOutputs: Float32Array[][] = [];

const recognizer = createRecognizer({
  async loadModel() {},
  // Copies, as the device's runtime does.
  runModel: async () => pendingOutputs.shift()!.map((output) => output.slice()),
});

async function replayTap({ frame, request, modelOutputs }: RecordedTap): Promise<Timing> {
  pendingOutputs = [...modelOutputs];
  const capturedFrame = { ...frame, pixels: new Uint8Array(frame.pixels) };
  const startUsage = process.cpuUsage();
  const startTime = performance.now();
  await recognizer.recognizeFrame(capturedFrame, request);
  const wallMs = performance.now() - startTime;
  const { user, system } = process.cpuUsage(startUsage);
  return { kind: request.kind, wallMs, cpuMs: (user + system) / 1000 };
}

async function replayTaps(taps: RecordedTap[], tapCount: number): Promise<Timing[]> {
  const timings: Timing[] = [];
  for (let index = 0; index < tapCount; index++)
    timings.push(await replayTap(taps[index % taps.length]!));
  return timings;
}

function getRetainedBytes(): number {
  // The second collection waits for the first one's sweep of array buffers.
  gc!();
  gc!();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

function summarizeTimings(timings: Timing[]): Record<'medianMs' | 'p95Ms' | 'medianCpuMs', number> {
  const wallTimes = timings.map(({ wallMs }) => wallMs);
  const cpuTimes = timings.map(({ cpuMs }) => cpuMs);
  return {
    medianMs: Math.round(getQuantile(wallTimes, 0.5)),
    p95Ms: Math.round(getQuantile(wallTimes, 0.95)),
    medianCpuMs: Math.round(getQuantile(cpuTimes, 0.5)),
  };
}

async function runReplay(recordingPath: string): Promise<void> {
  const taps: RecordedTap[] = deserialize(readFileSync(recordingPath));
  const tapsByKind = groupBy(taps, ({ request }) => request.kind);
  const timings: Timing[] = [];
  for (const kindTaps of Object.values(tapsByKind))
    timings.push(...(await replayTaps(kindTaps, TIMED_TAPS_PER_KIND)));
  const summaries = mapValues(
    groupBy(timings, ({ kind }) => kind),
    summarizeTimings,
  );
  console.table(summaries);

  const startBytes = getRetainedBytes();
  await replayTaps(tapsByKind.object!, MEMORY_FRAME_COUNT);
  const growthBytes = getRetainedBytes() - startBytes;
  const { medianMs } = summaries.object!;
  console.log(`Median Explore tap: ${medianMs} ms (limit ${MAX_MEDIAN_MS})`);
  console.log(
    `Memory growth over ${MEMORY_FRAME_COUNT} frames: ${growthBytes} bytes (limit ${MAX_MEMORY_GROWTH_BYTES})`,
  );
  if (medianMs > MAX_MEDIAN_MS || growthBytes > MAX_MEMORY_GROWTH_BYTES) process.exitCode = 1;
}

void runReplay(process.argv[2]!);
