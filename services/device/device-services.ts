import { createAudioOutput } from '@/services/device/audio-output';
import { createBilling } from '@/services/device/billing';
import { createCamera } from '@/services/device/camera';
import { createConnectivity } from '@/services/device/connectivity';
import { createKeyValueStore } from '@/services/device/key-value-store';
import { createMicrophoneMeter } from '@/services/device/microphone-meter';
import { createModelRuntime, type ModelAssets } from '@/services/device/model-runtime';
import { createSystem } from '@/services/device/system';
import type { Services } from '@/services/types';

export function createDeviceServices(modelAssets: ModelAssets): Services {
  const system = createSystem();
  return {
    camera: createCamera(),
    modelRuntime: createModelRuntime(modelAssets),
    audioOutput: createAudioOutput(system.getLocale),
    microphoneMeter: createMicrophoneMeter(),
    billing: createBilling(),
    keyValueStore: createKeyValueStore(),
    connectivity: createConnectivity(),
    system,
    getRandom: Math.random,
  };
}
