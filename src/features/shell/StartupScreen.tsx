import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';

import type { StartupFailure } from '../../state/startRuntime';
import { StatusView } from '../../ui/display/StatusView';
import { Screen } from '../../ui/layout/Screen';

interface StartupScreenProps {
  status: StartupFailure | 'loading';
  onRetry: () => void;
}

export function StartupScreen({ status, onRetry }: StartupScreenProps): ReactNode {
  return (
    <Screen>
      {status === 'loading' && <StatusView status="loading" label="Opening your library" />}
      {status === 'unreadable' && (
        <StatusView
          status="error"
          icon={Database}
          title="Your library won’t open"
          message="Nothing was deleted. Free up some space or restart your phone, then try again. Don’t uninstall the app: that would erase your videos and takes."
          actions={[{ label: 'Try again', onPress: onRetry }]}
        />
      )}
      {status === 'newerVersion' && (
        <StatusView
          status="error"
          icon={CircleArrowUp}
          title="Update the app"
          message="Your library was saved by a newer version of this app. Update the app to open it. Your videos and takes are safe."
        />
      )}
    </Screen>
  );
}
