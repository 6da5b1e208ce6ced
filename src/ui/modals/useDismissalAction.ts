import { useRef } from 'react';

interface DismissalAction {
  /** Stores `action`. The caller then closes the modal. */
  deferAction: (action: () => void) => void;
  /** Pass it as the modal's `onDismissed`. */
  runDeferredAction: () => void;
}

/** Delays an action, such as opening a system picker, until a closing modal is gone. */
export function useDismissalAction(): DismissalAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    deferAction: (action) => {
      actionRef.current = action;
    },
    runDeferredAction: () => {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
