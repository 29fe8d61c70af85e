import {
  createFakeBilling,
  YEARLY_ENTITLEMENT,
  type FakeBilling,
  type FakeBillingSwitches,
} from '@/dev/fakeBilling';
import { createMemoryStore, type MemoryStore } from '@/dev/memory-store';
import { createScriptedVision, type Scene } from '@/dev/scripted-vision';
import { createStoreEntries, type SeedData } from '@/dev/seed-entries';
import {
  createFakeAudioOutput,
  type AudioSwitches,
  type FakeAudioOutput,
} from '@/dev/stand-ins/fake-audio-output';
import {
  createFakeCamera,
  type CameraSwitches,
  type FakeCamera,
} from '@/dev/stand-ins/fake-camera';
import {
  createFakeMicrophoneMeter,
  type FakeMicrophoneMeter,
  type MicrophoneSwitches,
} from '@/dev/stand-ins/fake-microphone-meter';
import { createFakeSystem, type FakeSystem } from '@/dev/stand-ins/fake-system';
import { createSeededRandom } from '@/dev/stand-ins/seeded-random';
import type { ModelRuntime } from '@/recognition/types';
import type { Connectivity, DeviceLocale, Services } from '@/services/types';

type ModelFault = 'load' | 'run' | null;

/** JSON only, so that a browser test can pass it into the page. */
export type StandInOptions = {
  /** Stored before launch. Without it the app starts as a fresh install. */
  data?: SeedData;
  /** Raw values stored before launch, on top of `data`. */
  entries?: Record<string, string>;
  storeFaults?: Partial<MemoryStore['faults']>;
  camera?: Partial<CameraSwitches>;
  microphone?: Partial<MicrophoneSwitches>;
  audio?: Partial<AudioSwitches>;
  /** The store account is subscribed unless `entitlement` says otherwise. */
  billing?: Partial<FakeBillingSwitches>;
  modelFault?: ModelFault;
  isOffline?: boolean;
  locale?: DeviceLocale;
  seed?: number;
};

/** The app's services, each with its switches and counters exposed. */
export type StandIns = Services & {
  camera: FakeCamera;
  modelRuntime: ModelRuntime & { fault: ModelFault };
  audioOutput: FakeAudioOutput;
  microphoneMeter: FakeMicrophoneMeter;
  billing: FakeBilling;
  keyValueStore: MemoryStore;
  connectivity: Connectivity & { isOffline: boolean };
  system: FakeSystem;
  /** Sets what the camera points at. */
  setScene(scene: Scene): void;
};

export function createStandIns(options: StandInOptions = {}): StandIns {
  const vision = createScriptedVision();

  const standIns: StandIns = {
    camera: createFakeCamera(vision.captureFrame, options.camera),
    modelRuntime: {
      fault: options.modelFault ?? null,
      async loadModel(name) {
        if (standIns.modelRuntime.fault === 'load') throw new Error(`Model ${name} did not load.`);
        return vision.modelRuntime.loadModel(name);
      },
      async runModel(name, input) {
        if (standIns.modelRuntime.fault) throw new Error(`Model ${name} did not run.`);
        return vision.modelRuntime.runModel(name, input);
      },
    },
    audioOutput: createFakeAudioOutput(options.audio),
    microphoneMeter: createFakeMicrophoneMeter(options.microphone),
    billing: createFakeBilling({ entitlement: YEARLY_ENTITLEMENT, ...options.billing }),
    keyValueStore: createMemoryStore({
      ...(options.data && createStoreEntries(options.data)),
      ...options.entries,
    }),
    connectivity: {
      isOffline: options.isOffline ?? false,
      isOnline: async () => !standIns.connectivity.isOffline,
    },
    system: createFakeSystem(options.locale),
    getRandom: createSeededRandom(options.seed ?? 1),
    setScene: vision.setScene,
  };
  Object.assign(standIns.keyValueStore.faults, options.storeFaults);
  return standIns;
}
