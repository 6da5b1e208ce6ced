import type { QueryClient } from '@tanstack/react-query';

import { AudioAnalyzer } from '../audio/AudioAnalyzer';
import { AudioMixer } from '../audio/AudioMixer';
import type { Services } from '../services/Services';
import { openStorage } from '../storage/openStorage';
import type { Storage } from '../storage/Storage';
import { connectAudioMixer } from './connectAudioMixer';
import { createErrorReporter, type ErrorReporter } from './createErrorReporter';
import { createQueryClient } from './createQueryClient';
import { followAudioRoute } from './followAudioRoute';
import type { ShowNotice } from './noticeStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';

/** The objects that all screens share. They exist once the database is open. */
export interface Runtime {
  storage: Storage;
  audioMixer: AudioMixer;
  audioAnalyzer: AudioAnalyzer;
  preferencesStore: PreferencesStore;
  queryClient: QueryClient;
  errorReporter: ErrorReporter;
}

export type StartupFailure = 'unreadable' | 'newerVersion';

export type StartupResult = { status: 'ready'; runtime: Runtime } | { status: StartupFailure };

/** The subscriptions made here last as long as the process. */
export async function startRuntime(
  services: Services,
  showNotice: ShowNotice,
): Promise<StartupResult> {
  const openResult = await openStorage(services);
  if (openResult.status !== 'ready') return openResult;

  const { storage } = openResult;
  const errorReporter = createErrorReporter(showNotice);
  const { reportSaveError, reportLoadError, reportAudioError } = errorReporter;
  const preferencesStore = await createPreferencesStore(storage.preferences, reportSaveError);
  const queryClient = createQueryClient(reportSaveError);
  const audioMixer = new AudioMixer(services.audioDevice);
  const audioAnalyzer = new AudioAnalyzer(services, storage);

  connectAudioMixer(audioMixer, { services, storage, preferencesStore, onError: reportAudioError });
  followAudioRoute(services.audioDevice, preferencesStore, reportAudioError);
  storage.subscribeToChanges((topic) => {
    void queryClient.invalidateQueries({ queryKey: [topic] });
    if (topic === 'customSounds') {
      preferencesStore.getState().actions.reloadSoundRefs().catch(reportLoadError);
    }
  });

  return {
    status: 'ready',
    runtime: { storage, audioMixer, audioAnalyzer, preferencesStore, queryClient, errorReporter },
  };
}
