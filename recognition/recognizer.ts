import { findBodyRegion } from '@/recognition/body';
import { findDominantColor } from '@/recognition/color';
import { countInstances } from '@/recognition/counting';
import { assertValidFrame } from '@/recognition/frame';
import { findQualityProblem } from '@/recognition/frame-quality';
import { createModelRunner } from '@/recognition/model-runner';
import { nameItems } from '@/recognition/naming';
import {
  type FrameAnalysis,
  MODEL_NAMES,
  type ModelRuntime,
  type Recognizer,
} from '@/recognition/types';

function isEmpty({ items, colorKey, instanceCount, bodyRegion }: FrameAnalysis): boolean {
  return items.length === 0 && colorKey === null && instanceCount === 0 && bodyRegion === null;
}

export function createRecognizer(runtime: ModelRuntime): Recognizer {
  const runModel = createModelRunner(runtime);

  return {
    async loadModels() {
      await Promise.all(MODEL_NAMES.map((name) => runtime.loadModel(name)));
    },

    async recognizeFrame(frame, request) {
      assertValidFrame(frame);
      const problem = findQualityProblem(frame);
      if (problem?.isSevere) return { status: problem.status };

      const analysis: FrameAnalysis = {
        status: 'analyzed',
        // Every request names objects, so that a hazard in view never earns a cheer.
        items: await nameItems(runModel, frame),
        colorKey: request.kind === 'color' ? findDominantColor(frame) : null,
        instanceCount:
          request.kind === 'count' ? await countInstances(runModel, frame, request.vocabKey) : 0,
        bodyRegion:
          request.kind === 'body' ? await findBodyRegion(runModel, frame, request.region) : null,
      };
      return problem !== null && isEmpty(analysis) ? { status: problem.status } : analysis;
    },
  };
}
