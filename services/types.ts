import type { ComponentType } from 'react';

import type { Language } from '@/content/enums';
import type { Utterance } from '@/content/utterance';
import type { Frame, ModelRuntime } from '@/recognition/types';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permission = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
};

export type CameraFacing = 'back' | 'front';

export type CameraPreviewProps = {
  facing: CameraFacing;
  onReady(): void;
  onError(error: Error): void;
};

export type Camera = Permission & {
  /** Fills its parent. The camera is in use only while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Rejects unless a mounted Preview has called `onReady`. Writes no file. */
  captureFrame(): Promise<Frame>;
};

export const VOICES = ['clips', 'device'] as const;
/** `clips` is the bundled audio; `device` is the phone's offline text-to-speech voice. */
export type Voice = (typeof VOICES)[number];

export type SoundEffect = 'pop' | 'chime' | 'fanfare';

export type AudioOutput = {
  /**
   * Stops the current utterance and plays this one. Resolves when it ends, is stopped or times
   * out; rejects when playback fails. `device` uses the clips if the phone has no such voice.
   */
  playUtterance(utterance: Utterance, voice: Voice): Promise<void>;
  stopUtterance(): void;
  playSoundEffect(effect: SoundEffect): void;
  hasDeviceVoice(language: Language): Promise<boolean>;
};

/** The RMS level of one microphone buffer, in dBFS. */
export type LevelSample = { levelDb: number; durationMs: number };

export type MicrophoneMeter = Permission & {
  /** Rejects when the microphone cannot be opened. Writes no file. */
  startMetering(onSample: (sample: LevelSample) => void): Promise<void>;
  /** Releases the microphone and restores playback. Safe at any time, also during a start. */
  stopMetering(): Promise<void>;
};

export type Period = { unit: 'day' | 'week' | 'month' | 'year'; count: number };

export type Plan = {
  productId: string;
  /** Formatted by the store, with its currency. */
  localizedPrice: string;
  period: Period;
  /** Null when there is no free trial or this store account has used it. */
  trialPeriod: Period | null;
};

export type Entitlement = { active: boolean; productId: string | null; expiresAt: string | null };

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused' | 'pending';

/** Every call rejects when the store is unreachable or its reply is malformed. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
};

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

export type Connectivity = { isOnline(): Promise<boolean> };

export type DeviceLocale = { languageCode: string | null; regionCode: string | null };

/** `inactive` is an interruption in the foreground: a call, a system prompt, the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export type System = {
  getLocale(): DeviceLocale;
  getLifecycleState(): LifecycleState;
  /** Returns the function that unsubscribes. */
  subscribeToLifecycle(listener: (state: LifecycleState) => void): () => void;
  /** Never rejects. */
  openSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  triggerHaptic(kind: 'tap' | 'success'): void;
};

/** Everything that the app needs from outside. The entry point passes it to the root component. */
export type Services = {
  camera: Camera;
  modelRuntime: ModelRuntime;
  audioOutput: AudioOutput;
  microphoneMeter: MicrophoneMeter;
  billing: Billing;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  system: System;
  /** Uniform in [0, 1). */
  getRandom(): number;
};
