import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PlaybackController } from '../../playback/PlaybackController';
import { IconButton, type IconButtonProps } from '../../ui/buttons/IconButton';

interface PlayButtonProps extends Omit<IconButtonProps, 'icon' | 'label' | 'onPress'> {
  controller: PlaybackController;
  /** Replaces `controller.play`. */
  onPlay?: () => void;
}

export function PlayButton({
  controller,
  onPlay = () => controller.play(),
  isDisabled = false,
  ...props
}: PlayButtonProps): ReactNode {
  const { status, isPlaying } = useStore(controller.store);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      variant="accent"
      isFilled
      isDisabled={isDisabled || status !== 'ready'}
      onPress={isPlaying ? () => controller.pause() : onPlay}
      {...props}
    />
  );
}
