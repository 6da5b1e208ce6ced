import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useIsCompactPanel } from './useIsCompactPanel';

interface ControlCardProps {
  icon?: LucideIcon;
  title: string;
  detail?: string;
  /** Controls at the end of the title row. */
  accessory: ReactNode;
  children: ReactNode;
}

export function ControlCard({
  icon,
  title,
  detail,
  accessory,
  children,
}: ControlCardProps): ReactNode {
  const isCompact = useIsCompactPanel();
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          {icon && <Icon icon={icon} />}
          <Text
            role="heading"
            variant={isCompact ? 'chip' : 'heading'}
            weight="semibold"
            isCompact
            adjustsFontSizeToFit
            style={styles.titleText}
          >
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="small" color={COLORS.textSecondary} isCompact>
              {detail}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: 6 },
  compactCard: { paddingHorizontal: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleText: { flexShrink: 1 },
});
