import { Asset } from 'expo-asset';

import type { BrowserCamera } from '@/dev/browser/browser-camera';
import { connectRealMicrophone } from '@/dev/browser/real-microphone';
import { createSwitchControl, type Control } from '@/dev/panel/controls';
import {
  QUIET_LEVEL_DB,
  VOICE_LEVEL_DB,
  type FakeMicrophoneMeter,
} from '@/dev/stand-ins/fake-microphone-meter';

const PERMISSION_VALUES = {
  granted: 'granted',
  denied: 'denied',
  'not asked': 'undetermined',
} as const;

export const SAMPLE_PHOTO_URIS = {
  cup: Asset.fromModule(require('../photos/coffee.jpg')).uri,
  cat: Asset.fromModule(require('../photos/chelsea.jpg')).uri,
  face: Asset.fromModule(require('../photos/astronaut.jpg')).uri,
};

function pickPhoto(camera: BrowserCamera): void {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  input.onchange = () => {
    const file = input.files?.[0];
    if (file) camera.setPhotoUri(URL.createObjectURL(file));
  };
  input.click();
}

export function createCameraControls(camera: BrowserCamera): Control[] {
  const sourceChoices = Object.entries({ ...SAMPLE_PHOTO_URIS, webcam: null }).map(
    ([label, uri]) => ({
      label,
      isSelected: () => camera.photoUri === uri,
      select: () => camera.setPhotoUri(uri),
    }),
  );
  return [
    {
      title: 'Camera',
      choices: [...sourceChoices, { label: 'pick a photo', select: () => pickPhoto(camera) }],
    },
    createSwitchControl('Camera permission', camera, 'permission', PERMISSION_VALUES),
  ];
}

export function createMicrophoneControls(meter: FakeMicrophoneMeter): Control[] {
  let disconnectMicrophone: (() => void) | null = null;

  const levelChoices = Object.entries({ quiet: QUIET_LEVEL_DB, voice: VOICE_LEVEL_DB }).map(
    ([label, levelDb]) => ({
      label,
      isSelected: () => meter.levelDb === levelDb,
      select() {
        disconnectMicrophone?.();
        disconnectMicrophone = null;
        meter.levelDb = levelDb;
      },
    }),
  );
  const realMicrophoneChoice = {
    label: 'real microphone',
    isSelected: () => disconnectMicrophone !== null,
    async select(): Promise<void> {
      disconnectMicrophone ??= await connectRealMicrophone(meter);
    },
  };
  return [
    { title: 'Microphone level', choices: [...levelChoices, realMicrophoneChoice] },
    createSwitchControl('Microphone permission', meter, 'permission', PERMISSION_VALUES),
  ];
}
