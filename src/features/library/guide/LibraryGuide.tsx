import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { GUTTER_PT, SPACING } from '../../../ui/tokens';
import { GameIllustration } from './GameIllustration';
import { getGuideLayout } from './getGuideLayout';
import { GuideSteps } from './GuideSteps';

/** The Library's empty state. `children` scroll with it, below the steps. */
export function LibraryGuide({ children }: { children: ReactNode }): ReactNode {
  const layout = getGuideLayout(useWindowDimensions());
  const isLarge = layout === 'cards';
  const steps = <GuideSteps variant={isLarge ? 'cards' : 'list'} />;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.column, !isLarge && styles.insetColumn]}>
        {layout !== 'stepsOnly' && <Introduction isLarge={isLarge} />}
        {layout !== 'twoColumns' && steps}
        {children}
      </View>
      {layout === 'twoColumns' && <View style={styles.stepColumn}>{steps}</View>}
    </ScrollView>
  );
}

function Introduction({ isLarge }: { isLarge: boolean }): ReactNode {
  return (
    <>
      <View style={[styles.illustration, isLarge && styles.largeIllustration]}>
        <GameIllustration />
      </View>
      {isLarge ? (
        <Text role="heading" variant="display" align="center" style={styles.largeHeadline}>
          Turn the hard part into the easy part
        </Text>
      ) : (
        <Text role="heading" variant="title" style={styles.headline}>
          Turn the hard part{'\n'}into the easy part
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: GUTTER_PT,
    paddingBottom: SPACING.sm,
  },
  column: { flex: 1, justifyContent: 'center', gap: SPACING.lg },
  insetColumn: { paddingHorizontal: SPACING.sm },
  stepColumn: { width: '52%', justifyContent: 'center' },
  // Takes only the height that the text leaves.
  illustration: { flexGrow: 1, minHeight: 72, maxHeight: 170 },
  largeIllustration: { maxHeight: 290 },
  headline: { fontSize: 26, lineHeight: 31 },
  largeHeadline: { marginBottom: SPACING.xs },
});
