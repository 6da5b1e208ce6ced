import {
  createFilter,
  createNoise,
  createResonator,
  sampleDecay,
  sampleSweep,
  type Signal,
} from '../audio/signal';

/** Adds the 2 ms noise burst that marks the instant of a strike. */
function addAttackNoise(signal: Signal, centerHz: number, amplitude: number): Signal {
  const sampleNoise = createNoise(centerHz);
  const applyBandpass = createFilter('bandpass');
  return (timeS) =>
    signal(timeS) + amplitude * applyBandpass(sampleNoise(), centerHz) * sampleDecay(0.002, timeS);
}

export function createTick(): Signal {
  return addAttackNoise(
    createResonator([
      [1760, 1, 0.014],
      [3520, 0.3, 0.006],
      [880, 0.2, 0.012],
    ]),
    5000,
    0.4,
  );
}

export function createWoodBlock(): Signal {
  return addAttackNoise(
    createResonator([
      [830, 1, 0.021],
      [1390, 0.3, 0.009],
      [2310, 0.2, 0.005],
    ]),
    2500,
    0.4,
  );
}

export function createDrum(): Signal {
  // The overtone keeps the drum audible on phone speakers, which reproduce little below 300 Hz.
  const sampleMembrane: Signal = (timeS) =>
    sampleSweep(480, 230, 0.014, timeS) * sampleDecay(0.03, timeS) +
    0.35 * sampleSweep(760, 490, 0.014, timeS) * sampleDecay(0.016, timeS);
  return addAttackNoise(sampleMembrane, 3000, 0.7);
}

export function createGlass(): Signal {
  return createResonator([
    [2637, 1, 0.032],
    [3951, 0.45, 0.024],
    [6330, 0.2, 0.012],
  ]);
}

/** Pitched between the Tick and the Wood block, so that it is not mistaken for a tap. */
export function createMetronomeClick(): Signal {
  return addAttackNoise(
    createResonator([
      [1245, 1, 0.012],
      [2490, 0.35, 0.007],
    ]),
    4000,
    0.5,
  );
}
