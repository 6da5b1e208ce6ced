import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Text } from '../Text';
import { COLORS, SPACING } from '../tokens';
import { Pressable, type PressableProps } from '../touch/Pressable';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  hasChevron?: boolean;
  /** When defined, the row is one option of a group and shows a check mark while selected. */
  isSelected?: boolean;
  /** A separate control, such as a Toggle, outside the row's own touch target. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isDestructive = false,
  hasChevron = false,
  isSelected,
  trailing,
  ...props
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const color = isDestructive ? COLORS.error : undefined;
  const valueText = value !== undefined && (
    <Text color={COLORS.textSecondary} style={hasLargeText ? null : styles.inlineValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text
          variant="row"
          weight={subtitle ? 'medium' : 'regular'}
          color={color}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color={COLORS.textSecondary}>
            {subtitle}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {isSelected !== undefined && (
        <View style={styles.checkMark}>{isSelected && <Icon icon={Check} />}</View>
      )}
      {hasChevron && <Icon icon={ChevronRight} sizePt={18} />}
    </>
  );

  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          aria-checked={isSelected}
          style={styles.content}
          {...props}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  inlineValue: { maxWidth: '50%', textAlign: 'right' },
  checkMark: { width: 20 },
});
