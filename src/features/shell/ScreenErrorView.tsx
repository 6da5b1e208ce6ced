import { useCanGoBack, useRouter, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../ui/buttons/Button';
import { StatusView } from '../../ui/display/StatusView';
import { Screen } from '../../ui/layout/Screen';

/** Replaces a screen that threw while rendering. The rest of the stack stays mounted. */
export function ScreenErrorView({ retry }: ErrorBoundaryProps): ReactNode {
  const router = useRouter();
  const canGoBack = useCanGoBack();
  const retryAction: ButtonProps = { label: 'Try again', onPress: () => void retry() };
  const backAction: ButtonProps = {
    label: 'Go back',
    variant: 'secondary',
    onPress: () => router.back(),
  };

  return (
    <Screen>
      <StatusView
        status="error"
        title="This screen stopped working"
        message="Your videos and saved takes are safe."
        actions={canGoBack ? [retryAction, backAction] : [retryAction]}
      />
    </Screen>
  );
}
