import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Toggle, type ToggleProps } from '../inputs/Toggle';
import { ListRow } from './ListRow';

interface ToggleRowProps extends Omit<ToggleProps, 'label'> {
  /** Also labels the toggle for screen readers. */
  title: string;
  subtitle: string;
  icon?: LucideIcon;
}

export function ToggleRow({ title, subtitle, icon, ...toggleProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} {...toggleProps} />}
    />
  );
}
