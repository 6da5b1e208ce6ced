import { createFilter, createNoise, sampleSine, type Signal } from '../audio/signal';

// Every frequency is a multiple of 2 Hz, so each completes whole cycles in a 500 ms loop.

type DronePartial = readonly [frequencyHz: number, amplitude: number, tremoloHz: number];

function createDrone(partials: readonly DronePartial[], tremoloDepth: number): Signal {
  return (timeS) =>
    partials.reduce((sum, [frequencyHz, amplitude, tremoloHz]) => {
      const tremoloGain = 1 + tremoloDepth * sampleSine(tremoloHz, timeS);
      return sum + amplitude * tremoloGain * sampleSine(frequencyHz, timeS);
    }, 0);
}

export function createShimmer(): Signal {
  return createDrone(
    [
      [880, 0.8, 4],
      [1320, 0.7, 6],
      [1760, 0.45, 10],
      [2640, 0.22, 14],
      [3520, 0.1, 18],
    ],
    0.5,
  );
}

export function createHum(): Signal {
  return createDrone(
    [
      [220, 1, 2],
      [330, 0.5, 4],
      [440, 0.7, 2],
      [660, 0.25, 4],
    ],
    0.1,
  );
}

export function createPulse(): Signal {
  return createDrone(
    [
      [588, 1, 16],
      [1176, 0.25, 16],
      [1764, 0.15, 16],
    ],
    0.95,
  );
}

export function createBreeze(): Signal {
  const sampleNoise = createNoise(1);
  const applyBandpass = createFilter('bandpass', 1.6);
  const applyLowpass = createFilter('lowpass');
  return (timeS) =>
    applyLowpass(applyBandpass(sampleNoise(), 2200 + 250 * sampleSine(2, timeS)), 5000);
}
