import { QueryClient } from '@tanstack/react-query';

/** Configured for a local database: results stay fresh until a write invalidates them. */
export function createQueryClient(onSaveError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0, onError: onSaveError },
    },
  });
}
