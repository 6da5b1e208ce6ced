import { useMemo } from 'react';

import { analyzeTake } from '../../../domain/analysis/analyzeTake';
import { isPersonalBest } from '../../../domain/analysis/isPersonalBest';
import {
  useReferenceChartQuery,
  useTakeDetailQuery,
  useTakeListQuery,
} from '../../../state/queries';
import { usePreferences } from '../../../state/usePreferences';
import { useFormatter } from '../../../ui/useFormatter';
import { usePractice } from '../usePlayer';
import { describeTakeResult, type TakeResultDescription } from './describeTakeResult';

type TakeResultState =
  | ({ status: 'ready'; isPersonalBest: boolean } & TakeResultDescription)
  | { status: 'loading' }
  | { status: 'failed' };

export function useTakeResult(takeId: string): TakeResultState {
  const formatter = useFormatter();
  const videoId = usePractice(({ video }) => video.id);
  const hitWindowRealMs = usePreferences(({ settings }) => settings.hitWindowRealMs);
  const { data: detail, isPending: isDetailPending } = useTakeDetailQuery(takeId);
  const { data: chart, isPending: isChartPending } = useReferenceChartQuery(videoId);
  const { data: videoTakes } = useTakeListQuery(videoId);
  const analysis = useMemo(
    () => (detail && chart ? analyzeTake(detail, chart, hitWindowRealMs) : null),
    [detail, chart, hitWindowRealMs],
  );

  if (isDetailPending || isChartPending) return { status: 'loading' };
  if (!detail || analysis === null) return { status: 'failed' };
  return {
    status: 'ready',
    isPersonalBest: videoTakes !== undefined && isPersonalBest(detail.take, videoTakes),
    ...describeTakeResult(detail.take, analysis, formatter),
  };
}
