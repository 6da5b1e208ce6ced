/** Divisible by every subdivision. Binning makes a score's cost independent of the tap count. */
const PHASE_BIN_COUNT = 480;
/** Tap deviations to try, in video time: from exact slow play to loose play at a low BPM. */
const STANDARD_DEVIATIONS_MS = [4, 6, 9, 13, 18, 25, 36, 54, 80];
/** Share of taps that are expected to be unrelated to the grid. */
const OUTLIER_FRACTION = 0.02;
/** Log-likelihood cost of each added grid line, so that a finer grid must explain more taps. */
const LINE_PENALTY = 0.8;
/** Prior deviation of a constant bias. It makes off-beat taps 8th notes, not very late beats. */
const BIAS_DEVIATION_MS = 80;

interface PhaseBin {
  /** Position within the beat, in [0, 1). */
  phase: number;
  tapCount: number;
}

/** Groups positions, given in beats, by their phase. Empty bins are omitted. */
export function buildPhaseBins(beatPositions: readonly number[]): PhaseBin[] {
  const tapCounts = new Map<number, number>();
  for (const position of beatPositions) {
    const binIndex =
      Math.round((position - Math.floor(position)) * PHASE_BIN_COUNT) % PHASE_BIN_COUNT;
    tapCounts.set(binIndex, (tapCounts.get(binIndex) ?? 0) + 1);
  }
  return [...tapCounts].map(([index, tapCount]) => ({ phase: index / PHASE_BIN_COUNT, tapCount }));
}

/**
 * Returns how strongly taps concentrate on `lineCount` lines per beat, as a penalized
 * log-likelihood ratio against random tapping. The model is a normal distribution around each line
 * with one shared bias and deviation. Each line has its own weight, so a few 16th notes among 8th
 * notes still select the finer grid.
 */
export function scoreSubdivision(
  bins: readonly PhaseBin[],
  beatIntervalMs: number,
  lineCount: number,
): number {
  const lineIntervalMs = beatIntervalMs / lineCount;
  const biasLines = getCircularMeanLines(bins, lineCount);
  // Adding lineCount keeps the positions positive for the remainder operator.
  const linePositions = bins.map(({ phase }) => phase * lineCount - biasLines + lineCount);

  const totalTapCount = bins.reduce((sum, bin) => sum + bin.tapCount, 0);
  const lineWeights = new Array<number>(lineCount).fill(0);
  bins.forEach(({ tapCount }, index) => {
    lineWeights[Math.round(linePositions[index]) % lineCount] += tapCount / totalTapCount;
  });

  const logLikelihoods = STANDARD_DEVIATIONS_MS.map((deviationMs) => {
    const peakDensity = beatIntervalMs / (deviationMs * Math.sqrt(2 * Math.PI));
    const exponentScale = -0.5 * (lineIntervalMs / deviationMs) ** 2;
    return bins.reduce((sum, { tapCount }, index) => {
      const lineIndex = Math.floor(linePositions[index]);
      const distance = linePositions[index] - lineIndex;
      const density =
        lineWeights[lineIndex % lineCount] * Math.exp(exponentScale * distance ** 2) +
        lineWeights[(lineIndex + 1) % lineCount] * Math.exp(exponentScale * (1 - distance) ** 2);
      const likelihoodRatio = (1 - OUTLIER_FRACTION) * peakDensity * density + OUTLIER_FRACTION;
      return sum + tapCount * Math.log(likelihoodRatio);
    }, 0);
  });

  const biasPenalty = 0.5 * ((biasLines * lineIntervalMs) / BIAS_DEVIATION_MS) ** 2;
  return Math.max(...logLikelihoods) - LINE_PENALTY * (lineCount - 1) - biasPenalty;
}

/** Returns the taps' mean distance from their lines, in line intervals within [-0.5, 0.5]. */
function getCircularMeanLines(bins: readonly PhaseBin[], lineCount: number): number {
  let sineSum = 0;
  let cosineSum = 0;
  for (const { phase, tapCount } of bins) {
    const angleRad = 2 * Math.PI * phase * lineCount;
    sineSum += tapCount * Math.sin(angleRad);
    cosineSum += tapCount * Math.cos(angleRad);
  }
  return Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
}
