import type { FakeMicrophoneMeter } from '@/dev/stand-ins/fake-microphone-meter';

const POLL_INTERVAL_MS = 50;

/** Feeds the computer's microphone level into `meter`. Returns the function that stops it. */
export async function connectRealMicrophone(meter: FakeMicrophoneMeter): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);

  const samples = new Float32Array(analyser.fftSize);
  const interval = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    meter.levelDb = 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(interval);
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
  };
}
