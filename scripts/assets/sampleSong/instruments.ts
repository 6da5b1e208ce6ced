import {
  applyFadeOut,
  createFilter,
  createNoise,
  createResonator,
  renderSignal,
  sampleDecay,
  sampleSawtooth,
  sampleSine,
  sampleSweep,
  type Signal,
} from '../audio/signal';

const RELEASE_S = 0.025;

function renderVoice(signal: Signal, durationS: number): Float32Array {
  return applyFadeOut(renderSignal(signal, durationS), RELEASE_S);
}

export function renderKick(): Float32Array {
  const sampleNoise = createNoise(10);
  return renderVoice((timeS) => {
    const body = Math.tanh(2 * sampleSweep(260, 50, 0.018, timeS) * sampleDecay(0.07, timeS));
    return body + 0.35 * sampleNoise() * sampleDecay(0.003, timeS);
  }, 0.26);
}

export function renderSnare(): Float32Array {
  const sampleNoise = createNoise(11);
  const applyBandpass = createFilter('bandpass', 0.5);
  return renderVoice((timeS) => {
    const body = 0.6 * sampleSweep(330, 190, 0.01, timeS) * sampleDecay(0.035, timeS);
    return body + 1.3 * applyBandpass(sampleNoise(), 3200) * sampleDecay(0.055, timeS);
  }, 0.25);
}

/** A short `decayS` gives a closed hi-hat and a long one a crash. */
export function renderCymbal(decayS: number): Float32Array {
  const sampleNoise = createNoise(12);
  const applyBandpass = createFilter('bandpass', 1.2);
  return renderVoice(
    (timeS) => applyBandpass(sampleNoise(), 9000) * sampleDecay(decayS, timeS),
    decayS * 6,
  );
}

export function renderBass(frequencyHz: number, durationS: number): Float32Array {
  const applyLowpass = createFilter('lowpass', 1.3);
  return renderVoice((timeS) => {
    const cutoffHz = 420 + 1700 * sampleDecay(0.05, timeS);
    const harmonics = applyLowpass(sampleSawtooth(frequencyHz, timeS), cutoffHz);
    return (harmonics + 0.4 * sampleSine(frequencyHz, timeS)) * sampleDecay(0.6, timeS);
  }, durationS);
}

export function renderChord(frequenciesHz: readonly number[], durationS: number): Float32Array {
  const applyLowpass = createFilter('lowpass');
  const detunedHz = frequenciesHz.flatMap((centerHz) => [centerHz * 0.996, centerHz * 1.004]);
  return renderVoice((timeS) => {
    const sum = detunedHz.reduce((total, pitchHz) => total + sampleSawtooth(pitchHz, timeS), 0);
    const cutoffHz = 1400 + 3200 * sampleDecay(0.12, timeS);
    return applyLowpass(sum / detunedHz.length, cutoffHz) * sampleDecay(0.9, timeS);
  }, durationS);
}

export function renderLead(frequencyHz: number, durationS: number): Float32Array {
  const applyLowpass = createFilter('lowpass', 1.1);
  const halfPeriodS = 0.5 / frequencyHz;
  return renderVoice((timeS) => {
    const vibratoTimeS = timeS + 0.0002 * Math.min(1, timeS / 0.4) * sampleSine(6, timeS);
    const square =
      sampleSawtooth(frequencyHz, vibratoTimeS) -
      sampleSawtooth(frequencyHz, vibratoTimeS + halfPeriodS);
    const tone = 0.6 * square + 0.5 * sampleSawtooth(frequencyHz * 1.005, vibratoTimeS);
    const envelope = (0.55 + 0.45 * sampleDecay(0.06, timeS)) * sampleDecay(1.2, timeS);
    return applyLowpass(tone, 2600 + 5000 * sampleDecay(0.07, timeS)) * envelope;
  }, durationS);
}

export function renderBell(frequencyHz: number): Float32Array {
  return renderVoice(
    createResonator([
      [frequencyHz, 1, 0.14],
      [frequencyHz * 2, 0.35, 0.08],
      [frequencyHz * 4, 0.15, 0.03],
    ]),
    0.8,
  );
}
