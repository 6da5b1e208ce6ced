import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';
import { SPACING } from '../tokens';
import { useGoBack } from '../useGoBack';

interface ScreenHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="plain"
        iconSizePt={26}
        onPress={goBack}
      />
      <Text role="heading" variant="heading" isCompact style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingLeft: 6,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
});
