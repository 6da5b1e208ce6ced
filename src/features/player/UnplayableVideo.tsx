import { useQuery } from '@tanstack/react-query';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { useServices } from '../../state/useServices';
import { StatusView } from '../../ui/display/StatusView';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { useGoBack } from '../../ui/useGoBack';
import { usePractice } from './usePlayer';
import { useTakesLink } from './useTakesLink';

const MISSING_FILE_TEXTS = {
  title: 'The video file is missing',
  message: 'Your takes are safe. To keep practicing, import the recording again.',
};
const UNREADABLE_FILE_TEXTS = {
  title: 'This video won’t play',
  message: 'Your takes are safe. Open it again, or import the recording again if it’s damaged.',
};

export function UnplayableVideo(): ReactNode {
  const { fileStore } = useServices();
  const { title, fileUri } = usePractice(({ video }) => video);
  const { openTakes } = useTakesLink();
  const goBack = useGoBack();
  const fileQuery = useQuery({
    queryKey: ['hasFile', fileUri],
    queryFn: () => fileStore.hasFile(fileUri),
  });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      {!fileQuery.isPending && (
        <StatusView
          status="error"
          icon={VideoOff}
          {...(fileQuery.data === false ? MISSING_FILE_TEXTS : UNREADABLE_FILE_TEXTS)}
          actions={[
            { label: 'Open Takes', onPress: openTakes },
            { label: 'Back to Library', onPress: goBack },
          ]}
        />
      )}
    </Screen>
  );
}
