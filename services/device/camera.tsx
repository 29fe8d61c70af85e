import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Frame } from '@/recognition/types';
import { readFrame, type Size } from '@/services/device/frame-capture';
import { createPermission } from '@/services/device/permission';
import type { Camera, CameraPreviewProps } from '@/services/types';

type ReadyPreview = { view: CameraView; getSize(): Size };

/**
 * The caller times captures out, and mounts a new Preview after a failed capture, a change of
 * `facing` or a return from the background. On iOS a view calls `onCameraReady` only once, and a
 * view with an unfinished capture rejects every later one.
 */
export function createCamera(): Camera {
  let readyPreview: ReadyPreview | null = null;

  function setReadyPreview(preview: ReadyPreview | null): void {
    readyPreview = preview;
  }

  function Preview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
    const viewRef = useRef<CameraView>(null);
    const sizeRef = useRef<Size>({ width: 0, height: 0 });

    useEffect(() => {
      const view = viewRef.current;
      return () => {
        // Another Preview may have become ready in the meantime.
        if (readyPreview?.view === view) setReadyPreview(null);
      };
    }, []);

    function handleCameraReady(): void {
      if (!viewRef.current) return;
      setReadyPreview({ view: viewRef.current, getSize: () => sizeRef.current });
      onReady();
    }

    return (
      <CameraView
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        facing={facing}
        pictureSize="1280x720"
        animateShutter={false}
        responsiveOrientationWhenOrientationLocked
        onLayout={({ nativeEvent }) => {
          sizeRef.current = nativeEvent.layout;
        }}
        onCameraReady={handleCameraReady}
        onMountError={({ message }) => onError(new Error(message))}
      />
    );
  }

  async function captureFrame(): Promise<Frame> {
    if (!readyPreview)
      throw new Error('captureFrame needs a mounted Preview that has called onReady.');
    return readFrame(readyPreview.view, readyPreview.getSize());
  }

  return {
    ...createPermission(
      ExpoCamera.getCameraPermissionsAsync,
      ExpoCamera.requestCameraPermissionsAsync,
    ),
    Preview,
    captureFrame,
  };
}
