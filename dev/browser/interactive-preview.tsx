import type { ReactElement } from 'react';

import { createBrowserCamera } from '@/dev/browser/browser-camera';
import {
  createCameraControls,
  createMicrophoneControls,
  SAMPLE_PHOTO_URIS,
} from '@/dev/browser/browser-controls';
import { createBrowserModelRuntime } from '@/dev/browser/browser-model-runtime';
import { createFakeBilling, YEARLY_ENTITLEMENT } from '@/dev/fakeBilling';
import { DevShell } from '@/dev/panel/dev-shell';
import { createFakeMicrophoneMeter } from '@/dev/stand-ins/fake-microphone-meter';
import { createAudioOutput } from '@/services/device/audio-output';
import { createKeyValueStore } from '@/services/device/key-value-store';
import { createSystem } from '@/services/device/system';

// expo-audio's web player does not handle the rejection of `play()` when a clip is stopped early
// or autoplay is blocked. The capture phase runs before Expo's error overlay sees the event.
window.addEventListener(
  'unhandledrejection',
  (event) => {
    if (
      event.reason instanceof DOMException &&
      ['AbortError', 'NotAllowedError'].includes(event.reason.name)
    ) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  },
  { capture: true },
);

const system = createSystem();
const services = {
  camera: createBrowserCamera(SAMPLE_PHOTO_URIS.cup),
  modelRuntime: createBrowserModelRuntime(),
  audioOutput: createAudioOutput(system.getLocale),
  microphoneMeter: createFakeMicrophoneMeter(),
  billing: createFakeBilling({ entitlement: YEARLY_ENTITLEMENT }),
  keyValueStore: createKeyValueStore(),
  connectivity: { isOnline: async () => navigator.onLine },
  system,
  getRandom: Math.random,
};
const controls = [
  ...createCameraControls(services.camera),
  ...createMicrophoneControls(services.microphoneMeter),
];

/** The real models, clips and storage, with a photo or the webcam as the camera. */
export function InteractivePreview(): ReactElement {
  return <DevShell services={services} extraControls={controls} />;
}
