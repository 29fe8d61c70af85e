import type { BodyRegion } from '@/content/enums';
import { applySigmoid } from '@/recognition/detector';
import { getCenteredSquare } from '@/recognition/frame';
import type { ModelRunner } from '@/recognition/model-runner';
import type { Frame } from '@/recognition/types';

export async function findBodyRegion(
  runModel: ModelRunner,
  frame: Frame,
  _region: BodyRegion,
): Promise<BodyRegion | null> {
  const square = getCenteredSquare(frame);
  if (applySigmoid(Math.max(...(await runModel('face', frame, square)).scores)) >= 0.75)
    return 'face';
  if ((await runModel('hand', frame, square)).scores[0]! >= 0.7) return 'hand';
  if (applySigmoid(Math.max(...(await runModel('palm', frame, square)).scores)) >= 0.7)
    return 'foot';
  return null;
}
