import { MAX_WAVEFORM_PEAK, WAVEFORM_PEAK_INTERVAL_MS } from '../../audio/audioAnalysis';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { BLOCK_INTERVAL_MS } from './detectOnsets';

const VALUES_PER_STEP = 2048;

/** Converts one amplitude per BLOCK_INTERVAL_MS from `startMs` to `AudioAnalysis.waveform`. */
export function* createWaveform(blockPeaks: Float32Array, startMs: number): SlicedTask<Uint8Array> {
  const startPosition = startMs / WAVEFORM_PEAK_INTERVAL_MS;
  const peaksPerBlock = BLOCK_INTERVAL_MS / WAVEFORM_PEAK_INTERVAL_MS;
  const peaks = new Float32Array(Math.ceil(startPosition + blockPeaks.length * peaksPerBlock));
  let maxPeak = Number.EPSILON;
  for (let blockIndex = 0; blockIndex < blockPeaks.length; blockIndex += 1) {
    const peakIndex = Math.floor(startPosition + blockIndex * peaksPerBlock);
    peaks[peakIndex] = Math.max(peaks[peakIndex], blockPeaks[blockIndex]);
    maxPeak = Math.max(maxPeak, blockPeaks[blockIndex]);
    if (blockIndex % VALUES_PER_STEP === 0) yield;
  }

  const waveform = new Uint8Array(peaks.length);
  for (let peakIndex = 0; peakIndex < peaks.length; peakIndex += 1) {
    waveform[peakIndex] = Math.round((peaks[peakIndex] / maxPeak) * MAX_WAVEFORM_PEAK);
    if (peakIndex % VALUES_PER_STEP === 0) yield;
  }
  return waveform;
}
