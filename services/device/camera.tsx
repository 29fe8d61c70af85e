import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import pTimeout, { TimeoutError } from 'p-timeout';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { Frame } from '@/recognition/types';
import { readFrame, type Size } from '@/services/device/frame-capture';
import { createPermission } from '@/services/device/permission';
import type { Camera, CameraPreviewProps } from '@/services/types';

const CAPTURE_TIMEOUT_MS = 4000;

type ReadyPreview = { view: CameraView; getSize(): Size; remount(): void };

export function createCamera(): Camera {
  let readyPreview: ReadyPreview | null = null;

  /** One native view, from its mount to its unmount. */
  function NativePreview({
    facing,
    onReady,
    onError,
    remount,
  }: CameraPreviewProps & { remount(): void }): ReactElement {
    const viewRef = useRef<CameraView>(null);
    const sizeRef = useRef<Size>({ width: 0, height: 0 });

    useEffect(() => {
      const view = viewRef.current;
      return () => {
        if (readyPreview?.view === view) setReadyPreview(null);
      };
    }, []);

    function handleCameraReady(): void {
      if (!viewRef.current) return;
      setReadyPreview({ view: viewRef.current, getSize: () => sizeRef.current, remount });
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

  function Preview(props: CameraPreviewProps): ReactElement | null {
    const isInBackground = useIsInBackground();
    const [remountCount, setRemountCount] = useState(0);

    // A view that has been in the background can stay black, so each return mounts a new one.
    if (isInBackground) return null;
    // iOS calls onCameraReady once per view, so a change of `facing` needs a new view too.
    return (
      <NativePreview
        key={`${props.facing}-${remountCount}`}
        {...props}
        remount={() => setRemountCount((count) => count + 1)}
      />
    );
  }

  function setReadyPreview(preview: ReadyPreview | null): void {
    readyPreview = preview;
  }

  async function captureFrame(): Promise<Frame> {
    const preview = readyPreview;
    if (!preview) throw new Error('captureFrame needs a mounted Preview that has called onReady.');
    try {
      return await pTimeout(readFrame(preview.view, preview.getSize()), {
        milliseconds: CAPTURE_TIMEOUT_MS,
      });
    } catch (error) {
      // On iOS a view with an unfinished capture rejects every later one.
      if (error instanceof TimeoutError) preview.remount();
      throw error;
    }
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

function useIsInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}
