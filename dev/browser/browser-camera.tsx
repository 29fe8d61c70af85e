import { useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';

import { createFakePermission, type PermissionSwitches } from '@/dev/stand-ins/fake-permission';
import { FRAME_LONG_SIDE, type Frame } from '@/recognition/types';
import type { Camera, CameraPreviewProps } from '@/services/types';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
/** The webcam fills the screen like a phone's camera. A photo cannot be aimed, so it shows whole. */
const VIDEO_STYLE = { ...FILL_STYLE, objectFit: 'cover' } as const;
const PHOTO_STYLE = { ...FILL_STYLE, objectFit: 'contain' } as const;

type MediaElement = HTMLImageElement | HTMLVideoElement;

export type BrowserCamera = Camera &
  PermissionSwitches & {
    /** Null selects the webcam. */
    photoUri: string | null;
    setPhotoUri(photoUri: string | null): void;
  };

/** Reads the part of `media` that is on screen. */
function readVisibleFrame(media: MediaElement): Frame {
  const isVideo = media instanceof HTMLVideoElement;
  const sourceWidth = isVideo ? media.videoWidth : media.naturalWidth;
  const sourceHeight = isVideo ? media.videoHeight : media.naturalHeight;
  const visibleWidth = isVideo ? media.clientWidth : sourceWidth;
  const visibleHeight = isVideo ? media.clientHeight : sourceHeight;
  const frameScale = FRAME_LONG_SIDE / Math.max(visibleWidth, visibleHeight);
  const width = Math.round(visibleWidth * frameScale);
  const height = Math.round(visibleHeight * frameScale);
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
      <video ref={setMedia} style={VIDEO_STYLE} autoPlay muted playsInline onLoadedData={onReady} />
    ) : (
      <img
        ref={setMedia}
        style={PHOTO_STYLE}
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
