import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer, HostClock } from '../services/HostClock';

const NOTICE_DURATION_MS = 4500;

/** A short message that appears above the current screen and dismisses itself. */
interface Notice {
  message: string;
  type?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export type ShowNotice = (notice: Notice) => void;

export interface NoticeState {
  notice: Notice | null;
  /** Replaces the current notice. */
  showNotice: ShowNotice;
  dismissNotice: () => void;
}

export function createNoticeStore(hostClock: HostClock): StoreApi<NoticeState> {
  let cancelDismissTimer: CancelTimer | null = null;

  return createStore<NoticeState>((setState, getState) => ({
    notice: null,
    showNotice: (notice) => {
      cancelDismissTimer?.();
      cancelDismissTimer = hostClock.startTimer(NOTICE_DURATION_MS, getState().dismissNotice);
      setState({ notice });
    },
    dismissNotice: () => {
      cancelDismissTimer?.();
      setState({ notice: null });
    },
  }));
}
