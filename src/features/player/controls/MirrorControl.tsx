import type { ReactNode } from 'react';

import { MirrorButton } from '../../../components/video/MirrorButton';
import type { IconButtonProps } from '../../../ui/buttons/IconButton';
import { useIsRecordingActive, usePractice, usePracticeActions } from '../usePlayer';

export function MirrorControl({ variant }: Pick<IconButtonProps, 'variant'>): ReactNode {
  const { updateVideo } = usePracticeActions();
  const mirrored = usePractice(({ video }) => video.mirrored);
  const isRecordingActive = useIsRecordingActive();
  return (
    <MirrorButton
      isOn={mirrored}
      onChange={(isOn) => updateVideo({ mirrored: isOn })}
      isDisabled={isRecordingActive}
      variant={variant}
    />
  );
}
