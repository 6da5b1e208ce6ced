import type { ViewProps } from 'react-native';

export type StepDirection = -1 | 1;

interface AdjustableOptions {
  label: string;
  valueText: string;
  onStep: (direction: StepDirection) => void;
}

/** Returns the props that let a screen reader read a view's value and step it by swiping. */
export function getAdjustableProps({ label, valueText, onStep }: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    // On iOS `role` overrides `accessibilityRole`, and `role="slider"` sets no adjustable trait.
    role: undefined,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'increment') onStep(1);
      if (actionName === 'decrement') onStep(-1);
    },
  };
}
