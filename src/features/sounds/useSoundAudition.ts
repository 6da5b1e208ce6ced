import { useEffect } from 'react';

import type { NoteType } from '../../domain/pad/noteStyle';
import { resolveSoundUri } from '../../state/resolveSoundUri';
import { useRuntime } from '../../state/useRuntime';
import { useServices } from '../../state/useServices';

/** Returns a function that plays any sound as a note of `type` would. Unmounting stops it. */
export function useSoundAudition(type: NoteType): (soundRef: string) => void {
  const services = useServices();
  const { storage, audioMixer, errorReporter } = useRuntime();

  useEffect(() => () => audioMixer.stopAudition(), [audioMixer]);

  return (soundRef) => {
    resolveSoundUri(services, storage, soundRef)
      .then((uri) => audioMixer.auditionSound(type, uri))
      .catch(errorReporter.reportAudioError);
  };
}
