import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ButtonProps } from '../../ui/buttons/Button';
import { ButtonGroup } from '../../ui/buttons/ButtonGroup';
import { useHasLargeText } from '../../ui/layout/useHasLargeText';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { GUTTER_PT, SPACING } from '../../ui/tokens';

interface FormLayoutProps {
  instructions: ReactNode;
  actions: readonly ButtonProps[];
  children: ReactNode;
}

/** In landscape the fields get their own column, so that the buttons do not hide any of them. */
export function FormLayout({ instructions, actions, children }: FormLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const buttons = (
    <View style={styles.content}>
      <ButtonGroup actions={actions} direction="column" />
    </View>
  );

  if (isLandscape && !hasLargeText) {
    return (
      <View style={styles.columns}>
        <View style={styles.sideColumn}>
          <ScrollView contentContainerStyle={styles.content}>{instructions}</ScrollView>
          {buttons}
        </View>
        <ScrollView style={styles.fieldColumn} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    );
  }
  return (
    <>
      <ScrollView>
        <View style={styles.content}>
          {instructions}
          {children}
        </View>
        {isLandscape && buttons}
      </ScrollView>
      {!isLandscape && buttons}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER_PT, paddingVertical: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: '42%' },
  fieldColumn: { flex: 1 },
});
