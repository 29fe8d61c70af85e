import { createFakePermission, type PermissionSwitches } from '@/dev/stand-ins/fake-permission';
import type { MicrophoneMeter } from '@/services/types';

export const QUIET_LEVEL_DB = -60;
export const VOICE_LEVEL_DB = -20;
const BUFFER_DURATION_MS = 100;

export type MicrophoneSwitches = PermissionSwitches & {
  /** Reported every 100 ms while metering. Null reports nothing. */
  levelDb: number | null;
  shouldStartFail: boolean;
};

export type FakeMicrophoneMeter = MicrophoneMeter & MicrophoneSwitches & { isMetering: boolean };

export function createFakeMicrophoneMeter(
  switches: Partial<MicrophoneSwitches> = {},
): FakeMicrophoneMeter {
  let interval: ReturnType<typeof setInterval> | undefined;

  const meter: FakeMicrophoneMeter = {
    permission: 'granted',
    promptAnswer: 'granted',
    levelDb: QUIET_LEVEL_DB,
    shouldStartFail: false,
    ...switches,
    isMetering: false,
    ...createFakePermission(() => meter),

    async startMetering(onSample) {
      if (meter.shouldStartFail || meter.permission !== 'granted') {
        throw new Error(`The fake microphone did not open (permission: ${meter.permission}).`);
      }
      clearInterval(interval);
      meter.isMetering = true;
      interval = setInterval(() => {
        if (meter.levelDb !== null)
          onSample({ levelDb: meter.levelDb, durationMs: BUFFER_DURATION_MS });
      }, BUFFER_DURATION_MS);
    },
    async stopMetering() {
      clearInterval(interval);
      meter.isMetering = false;
    },
  };
  return meter;
}
