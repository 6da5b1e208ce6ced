import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createQueryClient } from '../../../src/state/createQueryClient';
import { createNoticeStore } from '../../../src/state/noticeStore';
import { NoticeContext } from '../../../src/state/useNotice';
import { ServicesContext } from '../../../src/state/useServices';
import { NoticeHost } from '../../../src/ui/modals/NoticeHost';
import { ANIMATION_DURATION_MS } from '../../../src/ui/tokens';
import { createPlatformServices } from './renderApp';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export async function renderModal(element) {
  const services = createPlatformServices();
  const noticeStore = createNoticeStore(services.hostClock);
  const queryClient = createQueryClient(jest.fn());
  await render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaInsetsContext value={INSETS}>
            <NoticeContext value={noticeStore}>
              {children}
              <NoticeHost />
            </NoticeContext>
          </SafeAreaInsetsContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  return noticeStore.getState();
}

export async function finishAnimation() {
  await act(() => jest.advanceTimersByTime(ANIMATION_DURATION_MS));
}
