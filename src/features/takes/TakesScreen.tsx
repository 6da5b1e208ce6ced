import { useLocalSearchParams, useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { QueryStatusView } from '../../components/QueryStatusView';
import { useReferenceChartQuery, useSectionListQuery, useTakeListQuery } from '../../state/queries';
import { Chip } from '../../ui/buttons/Chip';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { TakeList } from './TakeList';

export function TakesScreen(): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const router = useRouter();
  const queries = [
    useTakeListQuery(videoId),
    useSectionListQuery(videoId),
    useReferenceChartQuery(videoId),
  ] as const;
  const [{ data: takes }, { data: sections }, { data: chart }] = queries;

  const header = (
    <ScreenHeader title="Takes">
      {chart !== undefined && chart.notes.length > 0 && (
        <Chip
          icon={Star}
          label="Reference notes"
          onPress={() => router.navigate(`/videos/${videoId}/reference`)}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header} hasBottomInset={false}>
      {takes && sections && chart ? (
        <TakeList
          takes={takes}
          sections={sections}
          chart={chart}
          onOpenPlayer={() => router.dismissTo(`/videos/${videoId}`)}
        />
      ) : (
        <QueryStatusView queries={queries} subject="your takes" />
      )}
    </Screen>
  );
}
