import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ButtonProps } from '../../ui/Button';
import { ButtonGroup } from '../../ui/ButtonGroup';
import { GUTTER_PT, SPACING } from '../../ui/tokens';
import { useIsLandscape } from '../../ui/useIsLandscape';

interface FormLayoutProps {
  actions: readonly ButtonProps[];
  children: ReactNode;
}

/** Scrolling content above fixed buttons. */
export function FormLayout({ actions, children }: FormLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.actions}>
        <ButtonGroup actions={actions} direction={isLandscape ? 'row' : 'column'} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER_PT, paddingVertical: SPACING.sm },
  actions: { paddingHorizontal: GUTTER_PT, paddingVertical: SPACING.sm },
});
