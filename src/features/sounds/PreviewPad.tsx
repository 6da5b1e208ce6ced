import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { getGlowingShapeStyle, getOutlineStyle } from '../../components/pad/noteShapeStyles';
import { TapPad } from '../../components/pad/TapPad';
import { shouldMutePadSounds } from '../../domain/latency/padSoundMuting';
import type { GestureEvent } from '../../domain/pad/gestureEvent';
import { MAX_NOTE_ANIM_MS, type NoteStyle } from '../../domain/pad/noteStyle';
import { usePreferences } from '../../state/usePreferences';
import { Text } from '../../ui/Text';
import { ANIMATION_DURATION_MS, COLORS, RADII, SPACING } from '../../ui/tokens';

const DOT_SPACING_PT = 20;
/** Each slider step restarts the delay, so the demo plays once the drag rests. */
const DEMO_DELAY_MS = 300;

function animateFadeIn(): number {
  return withTiming(1, { duration: ANIMATION_DURATION_MS });
}

function animateDurationDemo(animMs: number): number {
  const fadeOut = withTiming(0, { duration: animMs, easing: Easing.quad });
  return withSequence(withDelay(DEMO_DELAY_MS, fadeOut), withDelay(DEMO_DELAY_MS, animateFadeIn()));
}

/** The Player's pad, over a still sample of `noteStyle` that hides while the pad is in use. */
export function PreviewPad({ noteStyle }: { noteStyle: NoteStyle }): ReactNode {
  const isMuted = usePreferences(shouldMutePadSounds);
  const touchCountRef = useRef(0);
  const sampleOpacity = useSharedValue(1);
  const sampleStyle = useAnimatedStyle(() => ({ opacity: sampleOpacity.get() }));

  const previousStyleRef = useRef(noteStyle);
  useEffect(() => {
    const { type, animMs } = previousStyleRef.current;
    previousStyleRef.current = noteStyle;
    sampleOpacity.set(1);
    if (noteStyle.type === type && noteStyle.animMs !== animMs) {
      sampleOpacity.set(animateDurationDemo(noteStyle.animMs));
    }
  }, [noteStyle, sampleOpacity]);

  function updateSampleOpacity({ phase }: GestureEvent): void {
    if (phase === 'start') touchCountRef.current += 1;
    if (phase === 'end') touchCountRef.current -= 1;
    sampleOpacity.set(touchCountRef.current > 0 ? 0 : withDelay(MAX_NOTE_ANIM_MS, animateFadeIn()));
  }

  return (
    <View style={styles.pad}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id="dots"
            width={DOT_SPACING_PT}
            height={DOT_SPACING_PT}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={DOT_SPACING_PT / 2} cy={DOT_SPACING_PT / 2} r={1.2} fill={COLORS.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.sample, sampleStyle]}>
        <View style={[styles.outline, getOutlineStyle(noteStyle)]} />
        <View style={getGlowingShapeStyle(noteStyle)} />
      </Animated.View>
      <Text aria-hidden isCompact variant="small" color={COLORS.textSecondary} style={styles.hint}>
        {isMuted ? 'Live tap sounds are muted' : 'Tap, hold or flick here to try it'}
      </Text>
      <TapPad onGesture={updateSampleOpacity} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  sample: { bottom: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  outline: { position: 'absolute' },
  hint: {
    alignSelf: 'center',
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.xs,
    // A large sample reaches under the hint on a small screen.
    backgroundColor: COLORS.background,
  },
});
