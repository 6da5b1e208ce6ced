import { normalizeLoudness } from '../audio/loudness';
import { applyFadeOut, convertToSampleCount, renderSignal, type Signal } from '../audio/signal';
import { createMetronomeClick } from './tapSignals';

/** Keeps every peak near half of full scale or lower, so that a chord does not clip. */
const TARGET_LOUDNESS_LUFS = -24;
const LOOP_CROSSFADE_S = 0.004;
const ZERO_CROSSING_SEARCH_S = 0.01;
const METRONOME_CLICK_DURATION_S = 0.05;

export function renderOneShot(signal: Signal, durationS: number): Float32Array {
  const samples = applyFadeOut(renderSignal(signal, durationS), durationS / 4);
  return normalizeLoudness(samples, TARGET_LOUDNESS_LUFS);
}

/** Renders a loop that is continuous across its wrap and starts at a zero crossing. */
export function renderLoop(signal: Signal, durationS: number): Float32Array {
  const rendered = renderSignal(signal, durationS + LOOP_CROSSFADE_S);
  const loop = rendered.slice(0, convertToSampleCount(durationS));
  const overhang = rendered.subarray(loop.length);
  overhang.forEach((sample, index) => {
    const progress = index / overhang.length;
    loop[index] = loop[index] * progress + sample * (1 - progress);
  });

  const amplitudes = loop.subarray(0, convertToSampleCount(ZERO_CROSSING_SEARCH_S)).map(Math.abs);
  const startIndex = amplitudes.indexOf(Math.min(...amplitudes));
  const rotated = loop.map((_, index) => loop[(startIndex + index) % loop.length]);
  return normalizeLoudness(rotated, TARGET_LOUDNESS_LUFS);
}

export function renderMetronomeClick(): Float32Array {
  return renderOneShot(createMetronomeClick(), METRONOME_CLICK_DURATION_S);
}
