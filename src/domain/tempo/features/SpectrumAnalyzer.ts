import FFT from 'fft.js';

import { convertSamplesToMs } from './sampleRate';

export const FRAME_SAMPLE_COUNT = 512;
export const HOP_SAMPLE_COUNT = FRAME_SAMPLE_COUNT / 2;
export const FRAME_INTERVAL_MS = convertSamplesToMs(HOP_SAMPLE_COUNT);
export const BAND_COUNT = 48;
/** A level is the fourth root of an energy, which is close to perceived loudness. */
export const ENERGY_TO_LEVEL_EXPONENT = 0.25;

const BIN_COUNT = FRAME_SAMPLE_COUNT / 2;

/** Reduces frames of audio to bands that are one FFT bin wide in the bass and widen from there. */
export class SpectrumAnalyzer {
  private readonly fft = new FFT(FRAME_SAMPLE_COUNT);
  private readonly windowedSamples = new Array<number>(FRAME_SAMPLE_COUNT).fill(0);
  private readonly complexBins: number[] = this.fft.createComplexArray();
  private readonly hannWindow = Array.from(
    { length: FRAME_SAMPLE_COUNT },
    (_, index) => Math.sin((Math.PI * index) / FRAME_SAMPLE_COUNT) ** 2,
  );
  private readonly bandStartBins = Array.from({ length: BAND_COUNT + 1 }, (_, bandIndex) =>
    Math.round(1 + bandIndex + (BIN_COUNT - 1 - BAND_COUNT) * (bandIndex / BAND_COUNT) ** 3),
  );

  computeBandLevels(frameSamples: Float32Array): Float32Array {
    const { windowedSamples, complexBins, hannWindow, bandStartBins } = this;
    for (let index = 0; index < FRAME_SAMPLE_COUNT; index += 1) {
      windowedSamples[index] = frameSamples[index] * hannWindow[index];
    }
    this.fft.realTransform(complexBins, windowedSamples);

    const levels = new Float32Array(BAND_COUNT);
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex += 1) {
      const endIndex = 2 * bandStartBins[bandIndex + 1];
      let energy = 0;
      for (let index = 2 * bandStartBins[bandIndex]; index < endIndex; index += 1) {
        energy += complexBins[index] * complexBins[index];
      }
      levels[bandIndex] = energy ** ENERGY_TO_LEVEL_EXPONENT;
    }
    return levels;
  }
}
