import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, type Dispatch } from 'react';

import { useRecognizer } from '@/contexts/recognizer-context';
import { useServices } from '@/contexts/services-context';
import { getCurrentTask, type RoundEvent, type RoundState } from '@/game/round/round-state';
import { getRecognitionRequest } from '@/game/tasks/task';
import type { CameraPreview } from '@/hooks/round/use-camera-preview';
import type { RecognitionResult } from '@/recognition/types';

/** Applies to the wait for the preview, and again to the capture. */
const CAMERA_TIMEOUT_MS = 5000;
const RECOGNITION_TIMEOUT_MS = 15_000;

/** Captures and recognizes one frame each time the round enters `recognizing`. */
export function useCapture(
  state: RoundState,
  dispatch: Dispatch<RoundEvent>,
  preview: CameraPreview,
): void {
  const { camera } = useServices();
  const recognizer = useRecognizer();

  const reportCameraFailure = useEffectEvent(() => {
    preview.restart();
    dispatch({ type: 'captureFailed' });
  });

  // The task is read here, so the effect below runs once per tap. It cannot change meanwhile.
  const task = state.phase === 'recognizing' ? getCurrentTask(state) : null;
  const { isReady } = preview;

  useEffect(() => {
    if (task === null) return;
    if (!isReady) {
      const timeout = setTimeout(() => reportCameraFailure(), CAMERA_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }

    const request = getRecognitionRequest(task);
    let isCancelled = false;

    async function captureAndRecognize(): Promise<void> {
      const frame = await pTimeout(camera.captureFrame(), {
        milliseconds: CAMERA_TIMEOUT_MS,
      }).catch(() => null);
      if (isCancelled) return;
      if (frame === null) return reportCameraFailure();

      const recognition = recognizer
        .loadModels()
        .then(() => recognizer.recognizeFrame(frame, request));
      const result: RecognitionResult | null = await pTimeout(recognition, {
        milliseconds: RECOGNITION_TIMEOUT_MS,
      }).catch(() => null);
      if (isCancelled) return;
      dispatch(result === null ? { type: 'captureFailed' } : { type: 'frameRecognized', result });
    }

    void captureAndRecognize();
    return () => {
      isCancelled = true;
    };
  }, [camera, dispatch, isReady, recognizer, task]);
}
