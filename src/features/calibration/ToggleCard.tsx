import type { ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Toggle } from '../../ui/Toggle';

interface ToggleCardProps {
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleCard({ title, description, isOn, onChange }: ToggleCardProps): ReactNode {
  return (
    <Card isList>
      <ListRow
        title={title}
        subtitle={description}
        trailing={<Toggle label={title} isOn={isOn} onChange={onChange} />}
      />
    </Card>
  );
}
