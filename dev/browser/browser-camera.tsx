import { useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';

import { createFakePermission, type PermissionSwitches } from '@/dev/stand-ins/fake-permission';
import { FRAME_LONG_SIDE, type Frame } from '@/recognition/types';
import type { Camera, CameraPreviewProps } from '@/services/types';

const MEDIA_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

type MediaElement = HTMLImageElement | HTMLVideoElement;

export type BrowserCamera = Camera &
  PermissionSwitches & {
    /** Null selects the webcam. */
    photoUri: string | null;
    setPhotoUri(photoUri: string | null): void;
  };

/** Reads the part of `media` that `object-fit: cover` leaves visible. */
function readVisibleFrame(media: MediaElement): Frame {
  const [sourceWidth, sourceHeight] =
    media instanceof HTMLVideoElement
      ? [media.videoWidth, media.videoHeight]
      : [media.naturalWidth, media.naturalHeight];
  const frameScale = FRAME_LONG_SIDE / Math.max(media.clientWidth, media.clientHeight);
  const width = Math.round(media.clientWidth * frameScale);
  const height = Math.round(media.clientHeight * frameScale);
  const coverScale = Math.max(width / sourceWidth, height / sourceHeight);
  const [drawnWidth, drawnHeight] = [sourceWidth * coverScale, sourceHeight * coverScale];

  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    media,
    (width - drawnWidth) / 2,
    (height - drawnHeight) / 2,
    drawnWidth,
    drawnHeight,
  );
  const rgba = context.getImageData(0, 0, width, height).data;
  return { width, height, pixels: new Uint8Array(rgba.filter((_, index) => index % 4 !== 3)) };
}

export function createBrowserCamera(initialPhotoUri: string): BrowserCamera {
  const listeners = new Set<() => void>();
  let media: MediaElement | null = null;

  function subscribeToPhoto(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setMedia(element: MediaElement | null): void {
    media = element;
  }

  function openWebcam(facingMode: string, onError: (error: Error) => void): () => void {
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: { facingMode } });
    streamPromise.then((stream) => {
      if (media instanceof HTMLVideoElement) media.srcObject = stream;
    }, onError);
    return () =>
      void streamPromise.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
  }

  function Preview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
    const photoUri = useSyncExternalStore(subscribeToPhoto, () => camera.photoUri);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      if (photoUri === null)
        return openWebcam(facing === 'front' ? 'user' : 'environment', (error) =>
          reportError(error),
        );
    }, [facing, photoUri]);

    return photoUri === null ? (
      <video ref={setMedia} style={MEDIA_STYLE} autoPlay muted playsInline onLoadedData={onReady} />
    ) : (
      <img
        ref={setMedia}
        style={MEDIA_STYLE}
        src={photoUri}
        alt=""
        onLoad={onReady}
        onError={() => onError(new Error('The picked file is not an image.'))}
      />
    );
  }

  const camera: BrowserCamera = {
    permission: 'granted',
    promptAnswer: 'granted',
    ...createFakePermission(() => camera),
    photoUri: initialPhotoUri,
    Preview,

    setPhotoUri(photoUri) {
      camera.photoUri = photoUri;
      listeners.forEach((listener) => listener());
    },
    async captureFrame() {
      if (media === null) throw new Error('captureFrame needs a mounted preview.');
      if (media instanceof HTMLImageElement) await media.decode();
      return readVisibleFrame(media);
    },
  };
  return camera;
}
