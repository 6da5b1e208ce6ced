import { useMemo } from 'react';

import { analyzeTake, type TakeAnalysis } from '../../domain/analysis/analyzeTake';
import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { TakeDetail } from '../../domain/take';
import { usePreferences } from '../../state/usePreferences';

/** Analyzes a take at the user's strictness. */
export function useTakeAnalysis(detail: TakeDetail, chart: ReferenceChart): TakeAnalysis {
  const hitWindowRealMs = usePreferences(({ settings }) => settings.hitWindowRealMs);
  return useMemo(
    () => analyzeTake(detail, chart, hitWindowRealMs),
    [detail, chart, hitWindowRealMs],
  );
}
