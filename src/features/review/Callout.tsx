import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';

/** `children` are the chips that act on the message. */
export function Callout({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="small" color={COLORS.textSecondary}>
        {message}
      </Text>
      <View style={styles.chips}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
