import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../ui/buttons/Button';
import { StatusView } from '../../../ui/display/StatusView';
import { Card } from '../../../ui/layout/Card';
import { Text } from '../../../ui/Text';
import { COLORS, GUTTER_PT, RADII, SPACING } from '../../../ui/tokens';

/**
 * Covers the Library while the system picker is open or copies the selection. It is not a Dialog,
 * because iOS cannot present a modal and the picker at the same time.
 */
export function PickerWaitOverlay({ onCancel }: { onCancel: () => void }): ReactNode {
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.content}
    >
      <Card style={styles.card}>
        <StatusView status="loading" label="Getting your video" />
        <Text role="heading" variant="title" align="center">
          Getting your video
        </Text>
        <Text color={COLORS.textSecondary} align="center">
          A long recording, or one stored in the cloud, can take a minute.
        </Text>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.button} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER_PT },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  button: { marginVertical: SPACING.sm },
});
