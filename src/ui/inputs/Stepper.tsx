import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getAdjustableProps, type StepDirection } from '../accessibility/getAdjustableProps';
import { StepButton } from '../buttons/StepButton';
import { Text } from '../Text';
import { COLORS, MIN_TOUCH_TARGET_PT, OVER_VIDEO_STYLE, RADII } from '../tokens';
import { Pressable } from '../touch/Pressable';
import { useTheme } from '../useTheme';

export interface StepperProps {
  /** Names the value for screen readers. The buttons are "Decrease label" and "Increase label". */
  label: string;
  valueText: string;
  /** Replaces `valueText` for screen readers. */
  accessibleValueText?: string;
  onStep: (direction: StepDirection) => void;
  isAtMin?: boolean;
  isAtMax?: boolean;
  isDisabled?: boolean;
  /** Gray text before the value. */
  prefix?: string;
  /** Makes the value a button, with the action's label above it. */
  valueAction?: { label: string; onPress: () => void };
  /** `hint` tells screen reader users what the long press on the value does. */
  longPressAction?: { hint: string; onLongPress: () => void };
  variant?: 'raised' | 'overVideo';
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  valueText,
  accessibleValueText = valueText,
  onStep,
  isAtMin = false,
  isAtMax = false,
  isDisabled = false,
  prefix,
  valueAction,
  longPressAction,
  variant = 'raised',
  style,
}: StepperProps): ReactNode {
  const { accent } = useTheme();

  function stepValue(direction: StepDirection): void {
    const isAtLimit = direction < 0 ? isAtMin : isAtMax;
    if (!isDisabled && !isAtLimit) onStep(direction);
  }

  const adjustableProps = getAdjustableProps({
    label,
    valueText: accessibleValueText,
    onStep: stepValue,
  });
  const valueProps = valueAction
    ? { 'aria-label': valueAction.label, 'aria-valuetext': accessibleValueText }
    : adjustableProps;

  return (
    <View style={[styles.stepper, styles[variant], style]}>
      {/* An element has one role, so a value that is a button needs a separate adjustable one. */}
      {valueAction && (
        <View {...adjustableProps} aria-disabled={isDisabled} style={StyleSheet.absoluteFill} />
      )}
      <StepButton
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={isDisabled || isAtMin}
        onStep={() => stepValue(-1)}
      />
      <Pressable
        {...valueProps}
        accessibilityHint={longPressAction?.hint}
        isDisabled={isDisabled}
        onPress={valueAction?.onPress}
        onLongPress={longPressAction?.onLongPress}
        style={[styles.value, variant === 'raised' && styles.growingValue]}
      >
        {valueAction && (
          <Text variant="caption" weight="semibold" color={accent} isCompact>
            {valueAction.label}
          </Text>
        )}
        <Text
          variant={variant === 'raised' ? 'heading' : 'body'}
          weight="semibold"
          isCompact
          adjustsFontSizeToFit
        >
          {prefix !== undefined && (
            <Text variant="small" weight="semibold" color={COLORS.textSecondary} isCompact>
              {`${prefix}\u2002`}
            </Text>
          )}
          {valueText}
        </Text>
      </Pressable>
      <StepButton
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={isDisabled || isAtMax}
        onStep={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  raised: { minHeight: 46, borderRadius: RADII.control, backgroundColor: COLORS.raised },
  overVideo: { ...OVER_VIDEO_STYLE, minHeight: MIN_TOUCH_TARGET_PT, borderRadius: RADII.pill },
  value: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  // Unlike CSS, Yoga widens a content-sized row to all the available space if a child can grow.
  growingValue: { flexGrow: 1 },
});
