import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferenceActions } from '../../../state/usePreferences';
import { useLiveRegion } from '../../../ui/accessibility/useLiveRegion';
import { IconButton } from '../../../ui/buttons/IconButton';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COLORS, MAX_COMPACT_FONT_SCALE, RADII, SPACING } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { usePractice } from '../usePlayer';
import { getPracticeStep, type PracticeStep } from './getPracticeStep';

const TIP_TEXTS: Record<PracticeStep, string> = {
  setLoopStart: 'Press Play and tap along on the video. Pause at the hard part and press Set A.',
  setLoopEnd: 'Go to the end of the hard part and press Set B.',
  enableLoop: 'Turn on Loop to repeat from A to B.',
  record: 'Lower the speed, press Record and tap along on the video.',
};

/** Tells a new user what to do next. Only its button takes touches, so it never blocks the pad. */
export function PracticeTip({ isLarge = false }: { isLarge?: boolean }): ReactNode {
  const { accent } = useTheme();
  const { updateSettings } = usePreferenceActions();
  const text = TIP_TEXTS[usePractice(({ video }) => getPracticeStep(video))];
  const liveRegionProps = useLiveRegion(text);

  return (
    <View style={[styles.tip, { borderColor: accent }]}>
      <View style={styles.content}>
        <Icon icon={Lightbulb} sizePt={18} />
        <Text
          {...liveRegionProps}
          role="note"
          variant={isLarge ? 'row' : 'small'}
          weight="medium"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      <IconButton
        icon={X}
        iconSizePt={18}
        label="Hide tips"
        variant="plain"
        onPress={() => updateSettings({ hasHiddenPlayerTips: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
    pointerEvents: 'box-none',
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
