import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import type { ReactNode } from 'react';

import { IconToggle, type IconToggleProps } from '../../ui/buttons/IconToggle';

export function MirrorButton(props: Omit<IconToggleProps, 'icon' | 'label'>): ReactNode {
  return <IconToggle icon={FlipHorizontal} label="Mirror" {...props} />;
}
