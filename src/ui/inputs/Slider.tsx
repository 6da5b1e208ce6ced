import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../domain/primitives/clamp';
import { useServices } from '../../state/useServices';
import { getAdjustableProps, type StepDirection } from '../accessibility/getAdjustableProps';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { COLORS, MIN_TOUCH_TARGET_PT, RADII } from '../tokens';
import { HorizontalDragDetector } from '../touch/HorizontalDragDetector';
import { useTheme } from '../useTheme';

export interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit. Defaults to the bare number. */
  valueText?: string;
  min?: number;
  max?: number;
  step?: number;
  /** Called for each new value during a drag. */
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
}

const THUMB_SIZE_PT = 22;
const SCREEN_READER_STEP_COUNT = 20;

export function Slider({
  label,
  value,
  valueText = String(value),
  min = 0,
  max = 100,
  step = 1,
  onChange,
  onChangeEnd,
}: SliderProps): ReactNode {
  const services = useServices();
  const { accent } = useTheme();
  const [widthPt, onLayout] = useLayoutWidth();
  const range = max - min;
  const positionPct = ((value - min) / range) * 100;

  function snapValue(rawValue: number): number {
    return clamp(min + Math.round((rawValue - min) / step) * step, min, max);
  }

  function getValueAt(xPt: number): number {
    return snapValue(min + ((xPt - THUMB_SIZE_PT / 2) / (widthPt - THUMB_SIZE_PT)) * range);
  }

  function changeValue(nextValue: number): void {
    if (nextValue !== value) onChange(nextValue);
  }

  function endDrag(xPt: number): void {
    services.playHaptic('selection');
    onChangeEnd?.(getValueAt(xPt));
  }

  function stepValue(direction: StepDirection): void {
    const increment = Math.max(step, range / SCREEN_READER_STEP_COUNT);
    const nextValue = snapValue(value + direction * increment);
    changeValue(nextValue);
    onChangeEnd?.(nextValue);
  }

  return (
    <HorizontalDragDetector onDrag={(xPt) => changeValue(getValueAt(xPt))} onDragEnd={endDrag}>
      <View
        {...getAdjustableProps({ label, valueText, onStep: stepValue })}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        onLayout={onLayout}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${positionPct}%`, backgroundColor: accent }]} />
          <View style={[styles.thumb, { left: `${positionPct}%` }]} />
        </View>
      </View>
    </HorizontalDragDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    height: MIN_TOUCH_TARGET_PT,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE_PT / 2,
  },
  track: { justifyContent: 'center', borderRadius: RADII.pill, backgroundColor: COLORS.track },
  fill: { height: 4, borderRadius: RADII.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    marginLeft: -THUMB_SIZE_PT / 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.thumb,
  },
});
