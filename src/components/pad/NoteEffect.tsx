import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { NoteStyle } from '../../domain/pad/noteStyle';
import { getGlowingShapeStyle, getOutlineStyle } from './noteShapeStyles';
import { useNoteEffectAnimation, type NoteEffectHandle } from './useNoteEffectAnimation';

/** Keeps a short tap effect visible until a hold or flick takes over. */
const MIN_PRESSED_OPACITY = 0.35;
/** These three are multiples of the note's size. */
const BOUNDS_RATIO = 2.5;
const FLICK_DISTANCE_RATIO = 1.25;
const GROWTH_RATIO = 0.15;

interface NoteEffectProps {
  ref: Ref<NoteEffectHandle>;
  noteStyle: NoteStyle;
  padSize: SharedValue<{ width: number; height: number }>;
}

function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - progress) ** 3;
}

/** One pooled effect. Only opacity and transforms animate, so a touch causes no layout. */
export const NoteEffect = memo(function NoteEffect({
  ref,
  noteStyle,
  padSize,
}: NoteEffectProps): ReactElement {
  const { placement, fadeProgress, pulseProgress, isPressed } = useNoteEffectAnimation(
    ref,
    noteStyle,
  );
  const isMotionReduced = useReducedMotion();
  const { type, sizePt } = noteStyle;
  const boundsPt = sizePt * BOUNDS_RATIO;

  const effectStyle = useAnimatedStyle(() => {
    const { x, y, flickAngleDeg } = placement.get();
    const { width, height } = padSize.get();
    const motion = isMotionReduced ? 0 : easeOut(fadeProgress.get());
    const distancePt = flickAngleDeg === null ? 0 : motion * sizePt * FLICK_DISTANCE_RATIO;
    const angleRad = ((flickAngleDeg ?? 0) * Math.PI) / 180;
    return {
      opacity: Math.max(1 - fadeProgress.get() ** 2, isPressed.get() ? MIN_PRESSED_OPACITY : 0),
      transform: [
        { translateX: x * width + distancePt * Math.cos(angleRad) - boundsPt / 2 },
        { translateY: y * height - distancePt * Math.sin(angleRad) - boundsPt / 2 },
        { scale: 1 + motion * GROWTH_RATIO },
      ],
    };
  });

  const outlineStyle = useAnimatedStyle(() => {
    const progress = Math.max(fadeProgress.get(), pulseProgress.get());
    return {
      opacity: 1 - progress ** 3,
      transform: [{ scale: isMotionReduced ? 1 : 0.8 + 0.3 * easeOut(progress) }],
    };
  });

  return (
    <Animated.View
      testID={`note-effect-${type}`}
      style={[styles.effect, { width: boundsPt, height: boundsPt }, effectStyle]}
    >
      <Animated.View style={[styles.outline, outlineStyle]}>
        <View style={getOutlineStyle(noteStyle)} />
      </Animated.View>
      <View style={getGlowingShapeStyle(noteStyle)} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  effect: { position: 'absolute', left: 0, top: 0, alignItems: 'center', justifyContent: 'center' },
  outline: { position: 'absolute' },
});
