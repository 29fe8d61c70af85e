import { useEffect, useState } from 'react';

import type { CameraFacing, CameraPreviewProps } from '@/services/types';

export type CameraPreview = {
  /** Null while the camera is released. A new `key` remounts the preview. */
  mount: { key: string; props: CameraPreviewProps } | null;
  isReady: boolean;
  flip(): void;
  restart(): void;
};

type Options = { isOn: boolean; defaultFacing: CameraFacing; onError(): void };

export function useCameraPreview({ isOn, defaultFacing, onError }: Options): CameraPreview {
  const [restartCount, setRestartCount] = useState(0);
  const [isReady, setIsReady] = useState(false);
  // Only body tasks have the flip button, and the choice lasts for the round's later ones.
  const [isFlipped, setIsFlipped] = useState(false);

  const facing = isFlipped ? 'back' : defaultFacing;
  const key = isOn ? `${facing}-${restartCount}` : null;
  useEffect(() => () => setIsReady(false), [key]);

  return {
    mount:
      key === null ? null : { key, props: { facing, onReady: () => setIsReady(true), onError } },
    isReady: isOn && isReady,
    flip: () => setIsFlipped((previous) => !previous),
    restart: () => setRestartCount((count) => count + 1),
  };
}
