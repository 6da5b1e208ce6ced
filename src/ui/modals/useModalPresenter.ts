import { createContext, use, useSyncExternalStore } from 'react';

import { ModalQueue } from './ModalQueue';

/** What a modal is presented from: the app's window, or the modal that contains it. */
export interface ModalPresenter {
  queue: ModalQueue;
  isVisible: boolean;
}

export const ModalPresenterContext = createContext<ModalPresenter>({
  queue: new ModalQueue(),
  isVisible: true,
});

export function useModalPresenter(): ModalPresenter & { presentedId: string | null } {
  const presenter = use(ModalPresenterContext);
  const { subscribe, getPresentedId } = presenter.queue;
  return { ...presenter, presentedId: useSyncExternalStore(subscribe, getPresentedId) };
}
