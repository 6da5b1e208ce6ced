import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { QueryStatusView } from '../../components/QueryStatusView';
import { useVideoPlayback } from '../../components/video/useVideoPlayback';
import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { TakeDetail } from '../../domain/take';
import type { PracticeStore } from '../../state/practiceStore';
import { useReferenceChartQuery, useTakeDetailQuery } from '../../state/queries';
import { usePracticeStoreQuery } from '../../state/usePracticeStoreQuery';
import { StatusView } from '../../ui/display/StatusView';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ReviewLayout } from './ReviewLayout';
import { ReviewProvider } from './ReviewProvider';

export function ReviewScreen(): ReactNode {
  const { takeId } = useLocalSearchParams<{ takeId: string }>();
  const query = useTakeDetailQuery(takeId);
  return query.data ? (
    <TakeReview key={takeId} detail={query.data} />
  ) : (
    <ReviewStatus queries={[query]} />
  );
}

function TakeReview({ detail }: { detail: TakeDetail }): ReactNode {
  const { videoId } = detail.take;
  const queries = [usePracticeStoreQuery(videoId), useReferenceChartQuery(videoId)] as const;
  const [{ data: practiceStore }, { data: chart }] = queries;
  if (!practiceStore || !chart) return <ReviewStatus queries={queries} />;
  return <LoadedReview detail={detail} chart={chart} practiceStore={practiceStore} />;
}

interface LoadedReviewProps {
  detail: TakeDetail;
  chart: ReferenceChart;
  practiceStore: PracticeStore;
}

function LoadedReview({ detail, chart, practiceStore }: LoadedReviewProps): ReactNode {
  const practice = useStore(practiceStore);
  const playback = useVideoPlayback(practice.video);
  if (playback.status === 'loading') return <ReviewStatus queries={[]} />;
  return (
    <ReviewProvider detail={detail} chart={chart} practice={practice} playback={playback}>
      <ReviewLayout />
    </ReviewProvider>
  );
}

function ReviewStatus({ queries }: { queries: readonly UseQueryResult[] }): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Review" />}>
      {queries.some((query) => query.data === null) ? (
        <StatusView
          status="error"
          title="This take was deleted"
          message="Go back to see your other takes."
        />
      ) : (
        <QueryStatusView queries={queries} subject="this take" />
      )}
    </Screen>
  );
}
