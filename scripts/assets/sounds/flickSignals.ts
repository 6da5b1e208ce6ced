import {
  createFilter,
  createNoise,
  createResonator,
  sampleDecay,
  sampleSweep,
  type Signal,
} from '../audio/signal';

export function createWhoosh(): Signal {
  const sampleNoise = createNoise(2);
  const applyBandpass = createFilter('bandpass', 2.5);
  return (timeS) => {
    const centerHz = 5200 - 3600 * sampleDecay(0.05, timeS);
    const tone = 0.12 * sampleSweep(900, 2600, 0.05, timeS);
    return (applyBandpass(sampleNoise(), centerHz) + tone) * Math.exp(-((timeS / 0.05) ** 1.5));
  };
}

export function createSlash(): Signal {
  const sampleNoise = createNoise(3);
  const applyBandpass = createFilter('bandpass', 3);
  return (timeS) => {
    const noise = applyBandpass(sampleNoise(), 3000 + 4000 * sampleDecay(0.03, timeS));
    return (noise + 0.4 * sampleSweep(5600, 3100, 0.04, timeS)) * sampleDecay(0.028, timeS);
  };
}

export function createClap(): Signal {
  const sampleNoise = createNoise(4);
  const applyBandpass = createFilter('bandpass', 2);
  return (timeS) => {
    const envelope = Math.max(
      sampleDecay(0.004, timeS),
      sampleDecay(0.004, timeS - 0.007),
      sampleDecay(0.022, timeS - 0.014),
    );
    // Saturation lowers the crest factor, which leaves headroom at the matched loudness.
    return Math.tanh(6 * applyBandpass(sampleNoise(), 1200)) * envelope;
  };
}

export function createTambourine(): Signal {
  const sampleNoise = createNoise(5);
  const applyBandpass = createFilter('bandpass', 2);
  const sampleJingles = createResonator([
    [5410, 0.15, 0.03],
    [6870, 0.2, 0.035],
    [7330, 0.2, 0.035],
    [8890, 0.16, 0.03],
    [10_450, 0.1, 0.025],
  ]);
  return (timeS) => {
    const envelope = sampleDecay(0.025, timeS) + 0.3 * sampleDecay(0.03, timeS - 0.028);
    const jingles = sampleJingles(timeS) + 0.35 * sampleJingles(timeS - 0.028);
    return jingles + applyBandpass(sampleNoise(), 8000) * envelope;
  };
}
