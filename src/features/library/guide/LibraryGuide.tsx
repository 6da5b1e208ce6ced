import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../ui/tokens';
import { useIsLandscape } from '../../../ui/useIsLandscape';
import { GameIllustration } from './GameIllustration';
import { GuideSteps } from './GuideSteps';

/** The Library's empty state. `children` scroll with it, below the steps. */
export function LibraryGuide({ children }: { children: ReactNode }): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={isLandscape ? styles.row : styles.column}>
        <View style={isLandscape ? styles.sideIllustration : styles.topIllustration}>
          <GameIllustration />
        </View>
        <View style={isLandscape && styles.sideSteps}>
          <GuideSteps />
        </View>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.sm,
  },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xxl },
  // The illustration takes only the height that the steps leave.
  topIllustration: { flexGrow: 1, minHeight: 72, maxHeight: 190 },
  sideIllustration: { flex: 1 },
  sideSteps: { flex: 2, justifyContent: 'center' },
});
