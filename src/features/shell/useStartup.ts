import { useEffect, useState } from 'react';

import type { ShowNotice } from '../../state/noticeStore';
import { startRuntime, type StartupResult } from '../../state/startRuntime';
import { useServices } from '../../state/useServices';

type StartupState = StartupResult | { status: 'loading' };

export function useStartup(showNotice: ShowNotice): {
  startup: StartupState;
  retryStartup: () => void;
} {
  const services = useServices();
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return;
    startRuntime(services, showNotice).then(setStartup, (error: unknown) => {
      console.warn('Failed to start the runtime', error);
      setStartup({ status: 'unreadable' });
    });
  }, [services, showNotice, startup.status]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
