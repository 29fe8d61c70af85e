import type { BodyRegion } from '@/content/enums';
import { drawScene, MARKER_COLOR } from '@/dev/scripted-frame';
import { ANCHORS } from '@/recognition/anchors';
import { MIDDLE_FINGER_BASE, MIDDLE_FINGER_TIP } from '@/recognition/body';
import { BOX_CENTER_SCALE, BOX_SIZE_SCALE } from '@/recognition/detector';
import type { Region } from '@/recognition/frame';
import { CLASSIFIER_CLASSES, DETECTOR_KEYS } from '@/recognition/labels';
import { MODEL_SPECS } from '@/recognition/model-specs';
import type { Frame, ModelName, ModelRuntime } from '@/recognition/types';

export type Scene = {
  /** A word without labels is in view but unrecognized, as with the real models. */
  itemKey?: string;
  colorKey?: string;
  /** Instances of `itemKey`, up to 15. The default is 1. */
  count?: number;
  bodyRegion?: BodyRegion;
  quality?: 'dark' | 'blurry';
};

type ScriptedVision = {
  modelRuntime: ModelRuntime;
  captureFrame(): Promise<Frame>;
  setScene(scene: Scene): void;
};

const CERTAIN_LOGIT = 8;

function createClassifierOutputs({ itemKey }: Scene): Float32Array[] {
  const probabilities = new Float32Array(CLASSIFIER_CLASSES.length);
  const classIndex = CLASSIFIER_CLASSES.findIndex(
    ({ items }) => items.length === 1 && items[0]?.key === itemKey,
  );
  if (classIndex >= 0) probabilities[classIndex] = 1;
  return [probabilities];
}

/** Finds the markers in the detector's input, so that a tile reports only what it contains. */
function findMarkers(input: Float32Array): Region[] {
  const { inputSide: side, mean, deviation } = MODEL_SPECS.detector;
  const [red, green, blue] = MARKER_COLOR.map((byte) => Math.fround((byte - mean) / deviation));
  const isMarker = (x: number, y: number): boolean => {
    const index = (y * side + x) * 3;
    return (
      x >= 0 &&
      x < side &&
      input[index] === red &&
      input[index + 1] === green &&
      input[index + 2] === blue
    );
  };
  const markers: Region[] = [];
  for (let top = 0; top < side; top++) {
    for (let left = 0; left < side; left++) {
      if (!isMarker(left, top) || isMarker(left - 1, top) || isMarker(left, top - 1)) continue;
      const marker = { left, top, width: 1, height: 1 };
      while (isMarker(left + marker.width, top)) marker.width++;
      while (isMarker(left, top + marker.height)) marker.height++;
      markers.push(marker);
    }
  }
  return markers;
}

function encodeBox(box: Region, anchorIndex: number): number[] {
  const anchor = ANCHORS[anchorIndex]!;
  const side = MODEL_SPECS.detector.inputSide;
  return [
    (((box.top + box.height / 2) / side - anchor.centerY) / anchor.height) * BOX_CENTER_SCALE,
    (((box.left + box.width / 2) / side - anchor.centerX) / anchor.width) * BOX_CENTER_SCALE,
    Math.log(box.height / side / anchor.height) * BOX_SIZE_SCALE,
    Math.log(box.width / side / anchor.width) * BOX_SIZE_SCALE,
  ];
}

function createDetectorOutputs({ itemKey, count }: Scene, input: Float32Array): Float32Array[] {
  const offsets = new Float32Array(ANCHORS.length * 4);
  const logits = new Float32Array(ANCHORS.length * DETECTOR_KEYS.length).fill(-CERTAIN_LOGIT);
  const classIndex = itemKey === undefined ? -1 : DETECTOR_KEYS.indexOf(itemKey);
  if (classIndex < 0 || count === 0) return [offsets, logits];
  findMarkers(input).forEach((marker, anchorIndex) => {
    offsets.set(encodeBox(marker, anchorIndex), anchorIndex * 4);
    logits[anchorIndex * DETECTOR_KEYS.length + classIndex] = CERTAIN_LOGIT;
  });
  return [offsets, logits];
}

function createBodyOutputs(name: ModelName, score: number): Float32Array[] {
  const { outputLengths, scoreOutputIndex } = MODEL_SPECS[name];
  return outputLengths.map((length, index) =>
    new Float32Array(length).fill(index === scoreOutputIndex ? score : 0),
  );
}

/** The hand model also fits a foot, but with short digits. */
function createHandOutputs(bodyRegion: BodyRegion | undefined): Float32Array[] {
  const outputs = createBodyOutputs('hand', bodyRegion === 'hand' || bodyRegion === 'foot' ? 1 : 0);
  const landmarks = outputs[0]!;
  landmarks[MIDDLE_FINGER_BASE * 3] = 50;
  landmarks[MIDDLE_FINGER_TIP * 3] = bodyRegion === 'hand' ? 100 : 70;
  return outputs;
}

function createOutputs(name: ModelName, scene: Scene, input: Float32Array): Float32Array[] {
  const { bodyRegion } = scene;
  switch (name) {
    case 'classifier':
      return createClassifierOutputs(scene);
    case 'detector':
      return createDetectorOutputs(scene, input);
    case 'face':
      return createBodyOutputs(name, bodyRegion === 'face' ? CERTAIN_LOGIT : -CERTAIN_LOGIT);
    case 'hand':
      return createHandOutputs(bodyRegion);
    case 'palm':
      return createBodyOutputs(
        name,
        bodyRegion === 'hand' || bodyRegion === 'foot' ? CERTAIN_LOGIT : -CERTAIN_LOGIT,
      );
  }
}

/** A camera and models without model files, from which the real recognizer reports the scene. */
export function createScriptedVision(): ScriptedVision {
  let scene: Scene = {};

  return {
    modelRuntime: {
      async loadModel() {},
      runModel: async (name, input) => createOutputs(name, scene, input),
    },
    captureFrame: async () => drawScene(scene),
    setScene(nextScene) {
      const isCountable = DETECTOR_KEYS.some((key) => key === nextScene.itemKey);
      scene = { ...nextScene, count: nextScene.count ?? (isCountable ? 1 : 0) };
    },
  };
}
