import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, COLORS, RADII } from '../tokens';
import { Pressable } from '../touch/Pressable';
import { useTheme } from '../useTheme';

export interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const TRACK_WIDTH_PT = 48;
const TRACK_PADDING_PT = 3;
const THUMB_SIZE_PT = 22;
const THUMB_TRAVEL_PT = TRACK_WIDTH_PT - THUMB_SIZE_PT - 2 * TRACK_PADDING_PT;
const TIMING = { duration: ANIMATION_DURATION_MS };

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  const { accent } = useTheme();
  const trackColor = isOn ? accent : COLORS.track;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, TIMING) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: TRACK_WIDTH_PT, padding: TRACK_PADDING_PT, borderRadius: RADII.pill },
  thumb: {
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.thumb,
  },
});
