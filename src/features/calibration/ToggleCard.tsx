import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
    <Card isList style={styles.card}>
      <ListRow
        title={title}
        subtitle={description}
        trailing={<Toggle label={title} isOn={isOn} onChange={onChange} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%' },
});
