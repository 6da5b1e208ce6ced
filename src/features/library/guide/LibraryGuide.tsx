import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useIsLandscape } from '../../../ui/useIsLandscape';
import { GameIllustration } from './GameIllustration';
import { GuideSteps } from './GuideSteps';

/** In a lower window, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_HEIGHT_PT = { oneColumn: 640, twoColumns: 350 };

/** The Library's empty state. `children` scroll with it, below the steps. */
export function LibraryGuide({ children }: { children: ReactNode }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const layout = isLandscape && !hasLargeText ? 'twoColumns' : 'oneColumn';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles[layout]}>
        <View style={styles.mainColumn}>
          {height >= MIN_ILLUSTRATED_HEIGHT_PT[layout] * fontScale && (
            <View style={styles.illustration}>
              <GameIllustration />
            </View>
          )}
          <Text role="heading" variant="title" style={styles.headline}>
            Turn the hard part{'\n'}into the easy part
          </Text>
          {layout === 'oneColumn' && <GuideSteps />}
        </View>
        {layout === 'twoColumns' && (
          <View style={styles.stepColumn}>
            <GuideSteps />
          </View>
        )}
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
  oneColumn: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center' },
  twoColumns: { flexGrow: 1, flexDirection: 'row', gap: 2 * SPACING.lg },
  mainColumn: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  stepColumn: { width: '52%', justifyContent: 'center' },
  // Takes only the height that the text leaves.
  illustration: { flexGrow: 1, minHeight: 72, maxHeight: 170 },
  headline: { fontSize: 26, lineHeight: 31 },
});
