import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../tokens';
import { useTheme } from '../useTheme';
import { Message, type MessageProps } from './Message';

type StatusViewProps =
  | { status: 'loading'; label?: string }
  | ({ status: 'empty' } & MessageProps)
  | ({ status: 'error'; icon?: MessageProps['icon'] } & Omit<MessageProps, 'icon'>);

/** Replaces content that is loading, empty or unavailable. */
export function StatusView(props: StatusViewProps): ReactNode {
  const { accent } = useTheme();

  if (props.status === 'loading') {
    return (
      <View style={styles.centered}>
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={props.label ?? 'Loading'}
          size="large"
          color={accent}
        />
      </View>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
      <Message {...props} icon={props.icon ?? TriangleAlert} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
