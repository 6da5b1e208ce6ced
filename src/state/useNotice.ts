import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { NoticeState, ShowNotice } from './noticeStore';
import { useRequiredContext } from './useRequiredContext';

export const NoticeContext = createContext<StoreApi<NoticeState> | null>(null);

export function useNotice(): NoticeState {
  return useStore(useRequiredContext(NoticeContext, 'NoticeContext'));
}

/** Returns a stable function. Unlike `useNotice`, it does not re-render the caller. */
export function useShowNotice(): ShowNotice {
  return useRequiredContext(NoticeContext, 'NoticeContext').getState().showNotice;
}
