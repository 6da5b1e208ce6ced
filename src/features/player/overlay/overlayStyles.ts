import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_PT, OVER_VIDEO_STYLE, RADII, SPACING } from '../../../ui/tokens';

/** The containers let touches between their controls through to the pad. */
export const overlayStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  /** Moves a control, and those after it, to the end of its row. */
  trailing: { marginLeft: 'auto' },
  pill: {
    ...OVER_VIDEO_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET_PT,
    borderRadius: RADII.pill,
  },
  pillButton: { gap: SPACING.sm, paddingHorizontal: 14 },
  iconOnlyPill: { justifyContent: 'center' },
  shrinkable: { flexShrink: 1 },
});
