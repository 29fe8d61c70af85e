/**
 * expo-audio as its Swift and Kotlin sources behave.
 * Use: `jest.mock('expo-audio', () => jest.requireActual('<this file>').fakeExpoAudio)`.
 */

type Listener = (event: unknown) => void;

class FakeEmitter {
  private listeners = new Set<Listener>();

  addListener(_eventName: string, listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(event: unknown) {
    [...this.listeners].forEach((listener) => listener(event));
  }
}

function createState() {
  return {
    category: 'ambient' as 'ambient' | 'playback' | 'record',
    players: [] as FakePlayer[],
    streams: [] as FakeStream[],
    /** The assets that started while the session allowed them to be heard. */
    audibleAssets: [] as number[],
    playError: null as Error | null,
    audioModeError: null as Error | null,
    beforeStreamStart: async () => {},
  };
}

export const audioState = createState();

export function resetAudioState() {
  Object.assign(audioState, createState());
}

class FakePlayer extends FakeEmitter {
  assetId = 0;
  isPlaying = false;
  isRegistered = true;
  isReleased = false;
  private resumesInForeground = false;

  constructor(readonly options: unknown) {
    super();
  }

  replace(assetId: number) {
    this.assetId = assetId;
  }

  play() {
    if (this.isReleased) throw new Error('The shared object was released.');
    if (audioState.playError) throw audioState.playError;
    this.isPlaying = true;
    if (audioState.category === 'playback') audioState.audibleAssets.push(this.assetId);
  }

  pause() {
    this.isPlaying = false;
  }

  remove() {
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
  }

  emitStatus(status: { currentTime?: number; didJustFinish?: boolean; error?: string }) {
    if (status.didJustFinish) this.isPlaying = false;
    this.emit({ currentTime: 0, didJustFinish: false, error: null, ...status });
  }

  enterBackground() {
    this.resumesInForeground = this.isPlaying;
    this.isPlaying = false;
  }

  /** A `pause()` in the background does not clear the flag. */
  enterForeground() {
    if (this.isRegistered && this.resumesInForeground) this.isPlaying = true;
  }
}

class FakeStream extends FakeEmitter {
  isStreaming = false;

  constructor() {
    super();
    audioState.streams.push(this);
  }

  async start() {
    audioState.category = 'record';
    await audioState.beforeStreamStart();
    this.isStreaming = true;
  }

  /** Leaves the session in record-only mode, and does not cancel a pending start. */
  stop() {
    this.isStreaming = false;
  }

  emitValues(values: number[], sampleRate = 48_000) {
    this.emit({ data: new Float32Array(values).buffer, sampleRate, channels: 1, timestamp: 0 });
  }
}

function createAudioPlayer(_source: null, options: unknown) {
  const player = new FakePlayer(options);
  audioState.players.push(player);
  return player;
}

async function setAudioModeAsync(mode: { playsInSilentMode?: boolean }) {
  if (audioState.audioModeError) throw audioState.audioModeError;
  audioState.category = mode.playsInSilentMode ? 'playback' : 'ambient';
}

export const fakeExpoAudio = {
  AudioModule: { AudioStream: FakeStream, AudioRecorder: jest.fn() },
  createAudioPlayer,
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync,
};
