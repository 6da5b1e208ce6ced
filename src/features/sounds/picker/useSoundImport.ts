import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_CUSTOM_SOUND_DURATION_MS } from '../../../domain/limits';
import { useShowNotice } from '../../../state/useNotice';
import { useRuntime } from '../../../state/useRuntime';
import { useServices } from '../../../state/useServices';
import { importSound } from '../../../storage/import/importSound';
import { useFormatter } from '../../../ui/formatting/useFormatter';

type SoundOrigin = 'musicLibrary' | 'files';

export type SoundImportFailure =
  'denied' | 'protected' | 'unreadable' | 'tooLong' | 'silent' | 'saveFailed';

interface SoundImport {
  isImporting: boolean;
  failure: SoundImportFailure | null;
  startImport: (origin: SoundOrigin) => void;
  clearFailure: () => void;
}

/** Opens a system picker and stores the picked sound. */
export function useSoundImport(onImported: (soundId: string) => void): SoundImport {
  const services = useServices();
  const { storage } = useRuntime();
  const showNotice = useShowNotice();
  const { formatSeconds } = useFormatter();
  const [failure, setFailure] = useState<SoundImportFailure | null>(null);

  const mutation = useMutation({
    mutationFn: async (origin: SoundOrigin) => {
      const { soundPicker } = services;
      const pick = await (origin === 'files'
        ? soundPicker.pickFromFiles()
        : soundPicker.pickFromMusicLibrary());
      return pick.status === 'picked' ? importSound(services, storage, pick.sound) : pick;
    },
    onSuccess: (result) => {
      if (result.status === 'canceled') return;
      if (result.status !== 'imported') {
        setFailure(result.status);
        return;
      }
      onImported(result.sound.id);
      const shortenedMessage = `Sound added and shortened to its first ${formatSeconds(MAX_CUSTOM_SOUND_DURATION_MS)}.`;
      showNotice({ message: result.isShortened ? shortenedMessage : 'Sound added.' });
    },
    onError: () => setFailure('saveFailed'),
  });

  return {
    isImporting: mutation.isPending,
    failure,
    startImport: mutation.mutate,
    clearFailure: () => setFailure(null),
  };
}
