import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFakePermission, type PermissionSwitches } from '@/dev/stand-ins/fake-permission';
import type { Frame } from '@/recognition/types';
import type { Camera, CameraFacing, CameraPreviewProps } from '@/services/types';

export type CameraSwitches = PermissionSwitches & {
  /** `reject` and `hang` affect captures; `previewError` makes the preview fail to start. */
  fault: 'reject' | 'hang' | 'previewError' | null;
};

export type FakeCamera = Camera &
  CameraSwitches & {
    captureCount: number;
    /** Null while no preview is mounted, which means that the camera is released. */
    activeFacing: CameraFacing | null;
  };

export function createFakeCamera(
  readFrame: () => Promise<Frame>,
  switches: Partial<CameraSwitches> = {},
): FakeCamera {
  function openCamera(facing: CameraFacing): () => void {
    camera.activeFacing = facing;
    return () => {
      camera.activeFacing = null;
    };
  }

  function Preview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
    const reportStart = useEffectEvent(() => {
      if (camera.fault === 'previewError') onError(new Error('The fake preview did not start.'));
      else onReady();
    });
    useEffect(() => openCamera(facing), [facing]);
    useEffect(() => reportStart(), []);

    return (
      <View style={StyleSheet.absoluteFill} testID="camera-preview">
        <View style={styles.wall} />
        <View style={styles.couch} />
        <View style={styles.floor} />
      </View>
    );
  }

  const camera: FakeCamera = {
    permission: 'granted',
    promptAnswer: 'granted',
    fault: null,
    ...switches,
    captureCount: 0,
    activeFacing: null,
    ...createFakePermission(() => camera),
    Preview,

    async captureFrame() {
      camera.captureCount += 1;
      if (camera.activeFacing === null) throw new Error('captureFrame needs a mounted preview.');
      if (camera.fault === 'reject') throw new Error('The capture failed: fault is "reject".');
      if (camera.fault === 'hang') await new Promise(() => undefined);
      return readFrame();
    },
  };
  return camera;
}

const styles = StyleSheet.create({
  wall: { flex: 7, backgroundColor: '#CFC4B2' },
  couch: { flex: 8, backgroundColor: '#76848F' },
  floor: { flex: 5, backgroundColor: '#8F6C4C' },
});
