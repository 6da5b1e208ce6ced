import { MAX_CUSTOM_SOUND_DURATION_MS } from '../limits';
import type { SlicedTask } from '../primitives/runInTimeSlices';
import { getAudioDurationMs, getPeakAmplitude, type PcmAudio } from './pcmAudio';

/** -40 dBFS: above the pre-echo that a lossy codec puts before an attack. */
const SILENCE_THRESHOLD = 0.01;
/** Kept before the first audible sample, so that the attack is whole. */
const ATTACK_MARGIN_MS = 1;
const FADE_OUT_DURATION_MS = 50;
const MAX_CHANNEL_COUNT = 2;
/** The peak of the built-in sounds, which the mixer's headroom assumes. */
const MAX_PEAK_AMPLITUDE = 0.5;
const FRAMES_PER_STEP = 8192;

interface TrimmedSound {
  audio: PcmAudio;
  durationMs: number;
  /** True when audio past MAX_CUSTOM_SOUND_DURATION_MS was removed. */
  isShortened: boolean;
}

/** Returns Infinity when no sample of the step from `startIndex` is audible. */
function findAudibleIndexInStep(samples: Float32Array, startIndex: number): number {
  const endIndex = Math.min(startIndex + FRAMES_PER_STEP, samples.length);
  for (let index = startIndex; index < endIndex; index++) {
    const sample = samples[index];
    if (sample >= SILENCE_THRESHOLD || sample <= -SILENCE_THRESHOLD) return index;
  }
  return Infinity;
}

function* findFirstAudibleFrameIndex(channels: readonly Float32Array[]): SlicedTask<number | null> {
  for (let startIndex = 0; startIndex < channels[0].length; startIndex += FRAMES_PER_STEP) {
    const audibleIndex = Math.min(
      ...channels.map((samples) => findAudibleIndexInStep(samples, startIndex)),
    );
    if (audibleIndex !== Infinity) return audibleIndex;
    yield;
  }
  return null;
}

function applyFadeOut(samples: Float32Array, fadeFrameCount: number): void {
  for (let distance = 0; distance < fadeFrameCount; distance++) {
    samples[samples.length - 1 - distance] *= distance / fadeFrameCount;
  }
}

function limitPeak(channels: readonly Float32Array[]): Float32Array[] {
  const gain = Math.min(1, MAX_PEAK_AMPLITUDE / Math.max(...channels.map(getPeakAmplitude)));
  return channels.map((samples) => samples.map((sample) => sample * gain));
}

/**
 * Removes leading silence and keeps at most MAX_CUSTOM_SOUND_DURATION_MS, fading out a sound that
 * it cuts. A sound above MAX_PEAK_AMPLITUDE is attenuated. Returns null if `source` is silent.
 */
export function* trimSound(source: PcmAudio): SlicedTask<TrimmedSound | null> {
  const { sampleRateHz } = source;
  const convertToFrameCount = (durationMs: number): number =>
    Math.round((durationMs * sampleRateHz) / 1000);
  const sourceChannels = source.channels.slice(0, MAX_CHANNEL_COUNT);
  const audibleIndex = yield* findFirstAudibleFrameIndex(sourceChannels);
  if (audibleIndex === null) return null;

  const startIndex = Math.max(0, audibleIndex - convertToFrameCount(ATTACK_MARGIN_MS));
  const endIndex = startIndex + convertToFrameCount(MAX_CUSTOM_SOUND_DURATION_MS);
  const channels = limitPeak(
    sourceChannels.map((samples) => samples.subarray(startIndex, endIndex)),
  );
  const isShortened = endIndex < sourceChannels[0].length;
  if (isShortened) {
    channels.forEach((samples) => applyFadeOut(samples, convertToFrameCount(FADE_OUT_DURATION_MS)));
  }
  const audio = { sampleRateHz, channels };
  return { audio, durationMs: getAudioDurationMs(audio), isShortened };
}
