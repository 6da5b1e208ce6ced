import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Reads `12 ms early at 0:03.10` and `Mean, early: −12 ms` as -12, and `On time` as 0. */
function parseOffsetMs(text: string): number {
  const magnitudeMs = Number(/(\d+) ms/.exec(text)?.[1] ?? 0);
  return text.includes('early') ? -magnitudeMs : magnitudeMs;
}

export async function readMeanOffsetMs(app: AppDriver): Promise<number> {
  return parseOffsetMs(await app.getControl('group', /^Mean(, \w+)?:/).innerText());
}

/** Touches each dot of the Review's strip, from left to right, and returns the offsets shown. */
export async function readDotOffsetsMs(app: AppDriver): Promise<number[]> {
  const strip = app.getControl('slider', /^Timing of/);
  const dotPaths = strip.locator('path[d*="a"]');
  await dotPaths.first().waitFor();
  const pathData = await dotPaths.evaluateAll((paths) =>
    paths.map((path) => path.getAttribute('d')),
  );
  const positions = [...pathData.join('').matchAll(/M([\d.]+) ([\d.]+)/g)]
    .map(([, x, y]) => ({ x: Number(x), y: Number(y) }))
    .sort((left, right) => left.x - right.x);

  const labels: string[] = [];
  for (const position of positions) {
    await strip.tap({ position });
    await expect(strip).not.toHaveText(labels.at(-1) ?? '');
    labels.push(await strip.innerText());
  }
  return labels.map(parseOffsetMs);
}
