// The random delays of a phone under load, shared by the property tests and the benchmarks.
import type { SeededRandom } from '../../scripts/SeededRandom';

export function sampleTimerLatenessMs(random: SeededRandom): number {
  return random.sampleUniform(0, 30);
}

export function sampleAudioBurstDurationMs(random: SeededRandom): number {
  return random.sampleUniform(5, 23);
}

export function sampleSeekDurationMs(random: SeededRandom): number {
  return random.sampleUniform(30, 300);
}

/** Returns how long a read of the video position blocks the JS thread. One in 50 is slow. */
export function samplePositionReadCostMs(random: SeededRandom): number {
  return random.sampleUniform() < 0.02 ? 30 : random.sampleUniform(0, 4);
}
