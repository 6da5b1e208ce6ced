import { useLocalSearchParams } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useCallback, type ReactNode } from 'react';

import { QueryStatusView } from '../../components/QueryStatusView';
import { useDisposable } from '../../components/useDisposable';
import type { PracticeStore } from '../../state/practiceStore';
import { usePracticeStoreQuery } from '../../state/usePracticeStoreQuery';
import { useRuntime } from '../../state/useRuntime';
import { useServices } from '../../state/useServices';
import { StatusView } from '../../ui/display/StatusView';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { useGoBack } from '../../ui/useGoBack';
import { openPlayerSession } from './openPlayerSession';
import { Player } from './Player';

export function PlayerScreen(): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const query = usePracticeStoreQuery(videoId);
  const goBack = useGoBack();

  if (query.data) return <PlayerSessionLoader key={videoId} practiceStore={query.data} />;
  return (
    <Screen header={<ScreenHeader title="Player" />}>
      {!query.isSuccess && <QueryStatusView queries={[query]} subject="this video" />}
      {query.isSuccess && (
        <StatusView
          status="empty"
          icon={VideoOff}
          title="Video not found"
          message="It’s no longer in your library."
          actions={[{ label: 'Back to Library', onPress: goBack }]}
        />
      )}
    </Screen>
  );
}

function PlayerSessionLoader({ practiceStore }: { practiceStore: PracticeStore }): ReactNode {
  const services = useServices();
  const runtime = useRuntime();
  const playerSession = useDisposable(
    useCallback(
      () => openPlayerSession(services, runtime, practiceStore),
      [practiceStore, runtime, services],
    ),
  );
  return playerSession && <Player playerSession={playerSession} practiceStore={practiceStore} />;
}
