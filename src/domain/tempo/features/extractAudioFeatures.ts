import type { PcmAudio } from '../../audio/pcmAudio';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { computeSpectralFlux } from './computeSpectralFlux';
import { createWaveform } from './createWaveform';
import { BLOCK_SAMPLE_COUNT, detectOnsets } from './detectOnsets';
import type { RhythmFeatures } from './rhythmFeatures';
import { ANALYSIS_SAMPLE_RATE_HZ } from './sampleRate';
import {
  BAND_COUNT,
  FRAME_SAMPLE_COUNT,
  HOP_SAMPLE_COUNT,
  SpectrumAnalyzer,
} from './SpectrumAnalyzer';

export interface AudioFeatures extends RhythmFeatures {
  waveform: Uint8Array;
}

/** One value per BLOCK_SAMPLE_COUNT samples. */
interface BlockEnvelopes {
  peaks: Float32Array;
  trebleEnergies: Float32Array;
}

const BLOCKS_PER_HOP = HOP_SAMPLE_COUNT / BLOCK_SAMPLE_COUNT;

/** Shifts `frameSamples` by a hop and fills its second half with the sum of `channels`. */
function advanceFrame(
  frameSamples: Float32Array,
  channels: Float32Array[],
  frameIndex: number,
): void {
  const startIndex = frameIndex * HOP_SAMPLE_COUNT;
  const [firstHop, ...otherHops] = channels.map((channel) =>
    channel.subarray(startIndex, startIndex + HOP_SAMPLE_COUNT),
  );
  const mixedHop = frameSamples.copyWithin(0, HOP_SAMPLE_COUNT).subarray(HOP_SAMPLE_COUNT);
  const { length } = mixedHop;
  mixedHop.set(firstHop);
  for (const hop of otherHops) {
    for (let index = 0; index < length; index += 1) mixedHop[index] += hop[index];
  }
}

/** Measures each block of the second half of `frameSamples`. */
function writeEnvelopes(
  envelopes: BlockEnvelopes,
  frameSamples: Float32Array,
  frameIndex: number,
): void {
  let previousSample = frameSamples[HOP_SAMPLE_COUNT - 1];
  for (let blockIndex = 0; blockIndex < BLOCKS_PER_HOP; blockIndex += 1) {
    const startIndex = HOP_SAMPLE_COUNT + blockIndex * BLOCK_SAMPLE_COUNT;
    const endIndex = startIndex + BLOCK_SAMPLE_COUNT;
    let peak = 0;
    let trebleEnergy = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      const sample = frameSamples[index];
      // The first difference is a high-pass filter. Bass rises too slowly to time an attack.
      const difference = sample - previousSample;
      trebleEnergy += difference * difference;
      previousSample = sample;
      // Calls to Math.abs and Math.max would double this loop's cost in an interpreter.
      const amplitude = sample < 0 ? -sample : sample;
      if (amplitude > peak) peak = amplitude;
    }
    envelopes.peaks[frameIndex * BLOCKS_PER_HOP + blockIndex] = peak;
    envelopes.trebleEnergies[frameIndex * BLOCKS_PER_HOP + blockIndex] = trebleEnergy;
  }
}

/**
 * Reads the samples once, a frame at a time, so that no second copy of the audio is made.
 * `startMs` is the video time of the first sample.
 */
export function* extractAudioFeatures(
  { sampleRateHz, channels }: PcmAudio,
  startMs: number,
): SlicedTask<AudioFeatures> {
  if (sampleRateHz !== ANALYSIS_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be ${ANALYSIS_SAMPLE_RATE_HZ}, got ${sampleRateHz}`);
  }
  const frameCount = Math.floor(channels[0].length / HOP_SAMPLE_COUNT);
  const bandLevels = new Float32Array(frameCount * BAND_COUNT);
  const envelopes: BlockEnvelopes = {
    peaks: new Float32Array(frameCount * BLOCKS_PER_HOP),
    trebleEnergies: new Float32Array(frameCount * BLOCKS_PER_HOP),
  };

  const spectrumAnalyzer = new SpectrumAnalyzer();
  const frameSamples = new Float32Array(FRAME_SAMPLE_COUNT);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    advanceFrame(frameSamples, channels, frameIndex);
    writeEnvelopes(envelopes, frameSamples, frameIndex);
    bandLevels.set(spectrumAnalyzer.computeBandLevels(frameSamples), frameIndex * BAND_COUNT);
    yield;
  }

  const spectralFlux = yield* computeSpectralFlux(bandLevels);
  const onsets = yield* detectOnsets(envelopes.trebleEnergies, startMs);
  const waveform = yield* createWaveform(envelopes.peaks, startMs);
  return { startMs, bandLevels, spectralFlux, onsets, waveform };
}
