import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ReactNode } from 'react';

import { IconButton, type IconButtonProps } from '../../../ui/buttons/IconButton';
import { usePlayer } from '../usePlayer';

export function RestartButton({ variant }: Pick<IconButtonProps, 'variant'>): ReactNode {
  const { controller } = usePlayer().session;
  return (
    <IconButton
      icon={SkipBack}
      label="Restart"
      variant={variant}
      onPress={() => controller.seekToStart()}
    />
  );
}
