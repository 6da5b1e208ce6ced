import type { ReactNode } from 'react';

import { Text } from '../Text';
import { COLORS } from '../tokens';

interface AxisLabelProps {
  text: string;
  color?: string;
}

export function AxisLabel({ text, color = COLORS.textTertiary }: AxisLabelProps): ReactNode {
  return (
    <Text variant="caption" color={color} isCompact>
      {text}
    </Text>
  );
}
