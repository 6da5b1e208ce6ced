import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

/** Repeatable random numbers for asset generation, simulations and tests. */
export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Returns a value in [min, max). */
  sampleUniform(min = 0, max = 1): number {
    return min + uniformFloat64(this.generator) * (max - min);
  }

  /** Returns an integer in [0, count). */
  sampleIndex(count: number): number {
    return Math.floor(this.sampleUniform(0, count));
  }

  /** Uses the Box-Muller transform. */
  sampleNormal(mean: number, standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.sampleUniform()));
    return mean + standardDeviation * radius * Math.cos(this.sampleUniform(0, 2 * Math.PI));
  }
}
