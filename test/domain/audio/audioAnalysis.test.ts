import { getWaveformBars } from '../../../src/domain/audio/audioAnalysis';

const WAVEFORM = Uint8Array.of(0, 100, 200, 200);

test.each([
  ['averages the peaks of each bar', { startMs: 0, endMs: 20 }, [0.25, 1]],
  ['scales to the tallest bar in the range', { startMs: 0, endMs: 10 }, [0, 1]],
  ['repeats a peak that spans several bars', { startMs: 10, endMs: 15 }, [1, 1, 1]],
  ['is flat outside the audio', { startMs: -20, endMs: 40 }, [0, 1, 0]],
  ['is flat for silence', { startMs: 0, endMs: 5 }, [0]],
])('getWaveformBars %s', (_, range, expectedBars) => {
  expect(getWaveformBars(WAVEFORM, range, expectedBars.length)).toEqual(expectedBars);
});
