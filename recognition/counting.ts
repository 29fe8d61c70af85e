import { type Detection, detectObjects } from '@/recognition/detector';
import { getArea, getIntersectionArea, getWholeRegion } from '@/recognition/frame';
import type { ModelRunner } from '@/recognition/model-runner';
import type { Frame } from '@/recognition/types';

export async function countInstances(
  runModel: ModelRunner,
  frame: Frame,
  vocabKey: string,
): Promise<number> {
  const detections = await detectObjects(runModel, frame, getWholeRegion(frame));
  const instances: Detection[] = [];
  for (const detection of detections.sort((first, second) => second.score - first.score)) {
    if (detection.vocabKey !== vocabKey || detection.score < 0.35) continue;
    const isDuplicate = instances.some(
      ({ box }) =>
        getIntersectionArea(box, detection.box) >
        0.6 * Math.min(getArea(box), getArea(detection.box)),
    );
    if (!isDuplicate) instances.push(detection);
  }
  return instances.length;
}
