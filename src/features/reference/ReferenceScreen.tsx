import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useReferenceChartQuery } from '../../state/queries';
import { usePracticeStoreQuery } from '../../state/usePracticeStoreQuery';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusView } from '../../ui/StatusView';
import { ReferenceEditor } from './ReferenceEditor';

export function ReferenceScreen(): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const practiceQuery = usePracticeStoreQuery(videoId);
  const chartQuery = useReferenceChartQuery(videoId);

  if (practiceQuery.data && chartQuery.isSuccess) {
    return <ReferenceEditor practiceStore={practiceQuery.data} />;
  }

  function renderStatus(): ReactNode {
    const failedQueries = [practiceQuery, chartQuery].filter((query) => query.isError);
    if (failedQueries.length > 0) {
      return (
        <StatusView
          status="error"
          title="Couldn’t load the notes"
          message="They are still on this phone."
          actions={[
            {
              label: 'Try again',
              onPress: () => failedQueries.forEach(({ refetch }) => refetch()),
            },
          ]}
        />
      );
    }
    if (practiceQuery.data === null) {
      return (
        <StatusView
          status="error"
          title="Video not found"
          message="It is no longer in your library. Go back and choose another."
        />
      );
    }
    return <StatusView status="loading" label="Loading reference notes" />;
  }

  return (
    <Screen isFullWidth header={<ScreenHeader title="Reference notes" />}>
      {renderStatus()}
    </Screen>
  );
}
