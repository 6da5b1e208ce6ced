import type { ReactNode } from 'react';

import { Toggle } from '../../ui/inputs/Toggle';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/lists/ListRow';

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
