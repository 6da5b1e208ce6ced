import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonProps } from '../buttons/Button';
import { ButtonGroup } from '../buttons/ButtonGroup';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Text } from '../Text';
import { COLORS, SPACING } from '../tokens';
import { IconBadge } from './IconBadge';

export interface MessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  actions?: readonly ButtonProps[];
}

/** What happened and what to do next. Large text omits the icon to leave room for the actions. */
export function Message({ icon, title, message, actions = [] }: MessageProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.message}>
      <View style={styles.texts}>
        {!hasLargeText && <IconBadge icon={icon} sizePt={60} />}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color={COLORS.textSecondary} align="center">
          {message}
        </Text>
      </View>
      {actions.length > 0 && <ButtonGroup actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: SPACING.xl },
  texts: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
});
