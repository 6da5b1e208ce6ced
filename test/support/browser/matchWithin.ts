import { expect } from '@playwright/test';

/** Returns an asymmetric matcher for a number within `tolerance` of `expected`. */
export function matchWithin(
  expected: number,
  tolerance: number,
): ReturnType<typeof expect.closeTo> {
  // closeTo takes a count of decimal digits, and accepts a difference below half of the last one.
  return expect.closeTo(expected, -Math.log10(2 * tolerance));
}
