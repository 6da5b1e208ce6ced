import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryStatusView } from '../../components/QueryStatusView';
import { useReferenceChartQuery } from '../../state/queries';
import { usePracticeStoreQuery } from '../../state/usePracticeStoreQuery';
import { StatusView } from '../../ui/display/StatusView';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ReferenceEditor } from './ReferenceEditor';

export function ReferenceScreen(): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const practiceQuery = usePracticeStoreQuery(videoId);
  const chartQuery = useReferenceChartQuery(videoId);

  if (practiceQuery.data && chartQuery.isSuccess) {
    return <ReferenceEditor practiceStore={practiceQuery.data} />;
  }

  return (
    <Screen isFullWidth header={<ScreenHeader title="Reference notes" />}>
      {practiceQuery.data === null ? (
        <StatusView
          status="error"
          title="Video not found"
          message="It’s no longer in your library. Go back and choose another."
        />
      ) : (
        <QueryStatusView queries={[practiceQuery, chartQuery]} subject="the notes" />
      )}
    </Screen>
  );
}
