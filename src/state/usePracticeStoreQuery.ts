import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createPracticeStore, type PracticeStore } from './practiceStore';
import { useRuntime } from './useRuntime';

/**
 * Loads the PracticeStore of a video and keeps it in step with storage. Mounted screens of one
 * video share one store. `data` is null when the video does not exist.
 */
export function usePracticeStoreQuery(videoId: string): UseQueryResult<PracticeStore | null> {
  const { storage, errorReporter } = useRuntime();
  const query = useQuery({
    queryKey: ['practiceStore', videoId],
    queryFn: () => createPracticeStore(storage, videoId, errorReporter.reportSaveError),
    structuralSharing: false,
  });
  const store = query.data;

  useEffect(() => {
    if (!store) return undefined;
    return storage.subscribeToChanges((topic) => {
      if (topic !== 'videos' && topic !== 'sections') return;
      store.getState().actions.reloadData().catch(errorReporter.reportLoadError);
    });
  }, [errorReporter, storage, store]);

  return query;
}
