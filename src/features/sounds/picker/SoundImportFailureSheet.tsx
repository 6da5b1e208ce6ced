import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { MAX_SOUND_SOURCE_DURATION_MS } from '../../../domain/limits';
import { MS_PER_MINUTE } from '../../../domain/primitives/timeUnits';
import { useOpenSystemSettings } from '../../../state/useOpenSystemSettings';
import type { MessageProps } from '../../../ui/display/Message';
import { MessageSheet } from '../../../ui/modals/MessageSheet';
import { useDismissalAction } from '../../../ui/modals/useDismissalAction';
import type { SoundImportFailure } from './useSoundImport';

const MAX_SOURCE_DURATION_MINUTES = MAX_SOUND_SOURCE_DURATION_MS / MS_PER_MINUTE;

const FAILURE_MESSAGES: Record<SoundImportFailure, MessageProps> = {
  denied: {
    icon: Music,
    title: 'No access to your music',
    message: 'Allow access in your phone’s Settings, or choose a sound from your files instead.',
  },
  protected: {
    icon: Lock,
    title: 'This track is copy-protected',
    message: 'Streamed and protected tracks can’t be used. Choose one you own and have downloaded.',
  },
  unreadable: {
    icon: FileX,
    title: 'This sound can’t be read',
    message: 'The file is damaged or isn’t audio. Try a WAV, MP3, M4A or FLAC file.',
  },
  tooLong: {
    icon: Clock,
    title: 'This track is too long',
    message: `Choose one that is ${MAX_SOURCE_DURATION_MINUTES} minutes or shorter.`,
  },
  silent: {
    icon: VolumeX,
    title: 'This sound is silent',
    message: 'There’s nothing to hear in it. Choose another one.',
  },
  saveFailed: {
    icon: HardDrive,
    title: 'This sound wasn’t saved',
    message: 'Check your free space and try again.',
  },
};

interface SoundImportFailureSheetProps {
  failure: SoundImportFailure | null;
  onPickFile: () => void;
  onClose: () => void;
}

export function SoundImportFailureSheet({
  failure,
  onPickFile,
  onClose,
}: SoundImportFailureSheetProps): ReactNode {
  const { deferAction, runDeferredAction } = useDismissalAction();
  const openSystemSettings = useOpenSystemSettings();

  function pickFile(): void {
    deferAction(onPickFile);
    onClose();
  }

  return (
    <MessageSheet
      {...FAILURE_MESSAGES[failure ?? 'unreadable']}
      isVisible={failure !== null}
      actions={[
        { label: 'Choose a file', onPress: pickFile },
        ...(failure === 'denied' ? [{ label: 'Open Settings', onPress: openSystemSettings }] : []),
        { label: 'Close', onPress: onClose },
      ]}
      onClose={onClose}
      onDismissed={runDeferredAction}
    />
  );
}
