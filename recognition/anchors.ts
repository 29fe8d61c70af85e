/** Center and size as fractions of the detector's input. */
type Anchor = { centerX: number; centerY: number; width: number; height: number };

type AnchorShape = { scale: number; aspectRatio: number };

/** Cells per side at strides 16 to 512, as in MediaPipe's object_detection_oid_v4_cpu.pbtxt. */
const GRID_SIZES = [19, 10, 5, 3, 2, 1];
const LAYER_SCALES = [0.2, 0.35, 0.5, 0.65, 0.8, 0.95, 1];

function getLayerShapes(layerIndex: number): AnchorShape[] {
  const scale = LAYER_SCALES[layerIndex]!;
  if (layerIndex === 0) {
    return [
      { scale: 0.1, aspectRatio: 1 },
      { scale, aspectRatio: 2 },
      { scale, aspectRatio: 1 / 2 },
    ];
  }
  return [
    ...[1, 2, 1 / 2, 3, 1 / 3].map((aspectRatio) => ({ scale, aspectRatio })),
    { scale: Math.sqrt(scale * LAYER_SCALES[layerIndex + 1]!), aspectRatio: 1 },
  ];
}

function createLayerAnchors(gridSize: number, layerIndex: number): Anchor[] {
  const shapes = getLayerShapes(layerIndex);
  return Array.from({ length: gridSize ** 2 }, (_, cellIndex) =>
    shapes.map(({ scale, aspectRatio }) => ({
      centerX: ((cellIndex % gridSize) + 0.5) / gridSize,
      centerY: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
      width: scale * Math.sqrt(aspectRatio),
      height: scale / Math.sqrt(aspectRatio),
    })),
  ).flat();
}

/** The object detector's 1,917 anchors, in output order. */
export const ANCHORS: Anchor[] = GRID_SIZES.flatMap(createLayerAnchors);
