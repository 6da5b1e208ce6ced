import { useEffect, useId, useMemo, useState, useSyncExternalStore } from 'react';

import { ANIMATION_DURATION_MS } from '../tokens';
import { ModalQueue } from './ModalQueue';
import { useModalPresenter, type ModalPresenter } from './useModalPresenter';

interface ModalLifecycle {
  /** True from the start of the entering animation to the start of the exiting one. */
  isOpen: boolean;
  /** Also true during the exiting animation. */
  isNativeModalVisible: boolean;
  /** The presenter of modals nested in this one. */
  childPresenter: ModalPresenter;
  /** Lets the next modal open. Call it once the native modal is gone. */
  finishDismissal: () => void;
}

/** iOS reports no dismissal for a modal that it never presented, such as one on a covered screen. */
const DISMISSAL_TIMEOUT_MS = 1000;

/** Opens a modal after its siblings have gone, and dismisses it after its nested modals. */
export function useModalLifecycle(isVisible: boolean): ModalLifecycle {
  const modalId = useId();
  const { queue, presentedId, isVisible: isPresenterVisible } = useModalPresenter();
  const [childQueue] = useState(() => new ModalQueue());
  const childId = useSyncExternalStore(childQueue.subscribe, childQueue.getPresentedId);
  const [isDismissing, setIsDismissing] = useState(false);

  const isRequested = isVisible && isPresenterVisible;
  const isPresented = presentedId === modalId;
  const isOpen = isRequested && isPresented && !isDismissing;
  const shouldDismiss = isPresented && !isRequested && childId === null;

  useEffect(() => {
    if (isPresented) return;
    if (isRequested) queue.addModal(modalId);
    else queue.removeModal(modalId);
  }, [isPresented, isRequested, modalId, queue]);

  useEffect(() => () => queue.removeModal(modalId), [modalId, queue]);

  useEffect(() => {
    if (!shouldDismiss) return undefined;
    const timeoutId = setTimeout(() => setIsDismissing(true), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldDismiss]);

  useEffect(() => {
    if (!isDismissing) return undefined;
    const timeoutId = setTimeout(() => queue.removeModal(modalId), DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isDismissing, modalId, queue]);

  if (isDismissing && !isPresented) setIsDismissing(false);

  return {
    isOpen,
    isNativeModalVisible: isPresented && !isDismissing,
    childPresenter: useMemo(() => ({ queue: childQueue, isVisible: isOpen }), [childQueue, isOpen]),
    finishDismissal: () => queue.removeModal(modalId),
  };
}
