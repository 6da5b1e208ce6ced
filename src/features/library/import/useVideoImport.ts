import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../state/useRuntime';
import { useServices } from '../../../state/useServices';
import { useModalPresenter } from '../../../ui/modals/useModalPresenter';
import { VideoImportFlow, type ImportState } from './VideoImportFlow';

/** Calls `onImported` once the progress sheet is gone, so that it cannot cover the next screen. */
export function useVideoImport(
  onImported: (videoId: string) => void,
): [ImportState, VideoImportFlow] {
  const services = useServices();
  const { storage } = useRuntime();
  const [flow] = useState(() => new VideoImportFlow(services, storage));
  const state = useStore(flow.store);
  const hasOpenModal = useModalPresenter().presentedId !== null;
  const reportImport = useEffectEvent(onImported);

  useEffect(() => {
    void flow.importPendingSelection();
  }, [flow]);

  useEffect(() => {
    if (state.status !== 'imported' || hasOpenModal) return;
    reportImport(state.videoId);
    flow.resetState();
  }, [flow, hasOpenModal, state]);

  return [state, flow];
}
