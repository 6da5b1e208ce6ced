import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '../../state/startRuntime';
import { RuntimeContext } from '../../state/useRuntime';
import { ThemeNameContext } from '../../state/useThemeName';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const themeName = useStore(runtime.preferencesStore, ({ settings }) => settings.theme);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ThemeNameContext value={themeName}>{children}</ThemeNameContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
