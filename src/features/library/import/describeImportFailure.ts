import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { MAX_VIDEO_DURATION_MS, MIN_VIDEO_DURATION_MS } from '../../../domain/limits';
import { MS_PER_HOUR } from '../../../domain/primitives/timeUnits';
import type { MessageProps } from '../../../ui/display/Message';
import type { Formatter } from '../../../ui/formatting/createFormatter';
import type { ImportFailure } from './VideoImportFlow';

export function describeImportFailure(
  failure: ImportFailure,
  { formatBytes, formatCount }: Formatter,
): MessageProps {
  switch (failure.status) {
    case 'denied':
      return {
        icon: Lock,
        title: 'No access to your videos',
        message:
          'To import a recording, the app needs to open your photo library. Allow access in your phone’s Settings. Access to selected videos is enough.',
      };
    case 'unreadable':
      return {
        icon: FileX,
        title: 'Can’t read this video',
        message:
          'The file is damaged, or in a format that this phone can’t play. Nothing was imported.',
      };
    case 'tooShort':
      return {
        icon: Timer,
        title: 'This video is too short',
        message: `A video needs to be at least ${formatCount(MIN_VIDEO_DURATION_MS / 1000, 'second')} long. Nothing was imported.`,
      };
    case 'tooLong':
      return {
        icon: Hourglass,
        title: 'This video is too long',
        message: `Videos can be up to ${formatCount(MAX_VIDEO_DURATION_MS / MS_PER_HOUR, 'hour')} long. Trim it to the song in your photos app, then import it again.`,
      };
    case 'insufficientSpace':
      return {
        icon: HardDrive,
        title: 'Not enough space',
        message: `This video needs ${formatBytes(failure.requiredBytes)} and your phone has ${formatBytes(failure.freeBytes)} free. Nothing was imported. Free up some space, then try again.`,
      };
    case 'pickerOutOfSpace':
      return {
        icon: HardDrive,
        title: 'Not enough space',
        message:
          'Your phone ran out of space while copying this video. Free up some space, then try again.',
      };
    case 'storageError':
      return {
        icon: TriangleAlert,
        title: 'Couldn’t save this video',
        message: 'Nothing was imported. Check your free space, then try again.',
      };
  }
}
