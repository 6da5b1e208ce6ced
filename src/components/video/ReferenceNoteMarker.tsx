import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ReferenceNote } from '../../domain/reference/referenceChart';
import { applyMirror } from '../../domain/video';
import { COLORS } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

const SIZE_PT = 44;
const RING = { cx: SIZE_PT / 2, cy: SIZE_PT / 2, r: 17.5 };

interface ReferenceNoteMarkerProps {
  note: ReferenceNote;
  isMirrored: boolean;
  isSelected?: boolean;
}

/** A ring at a reference note's position. Its parent is the VideoViewport. */
export function ReferenceNoteMarker({
  note,
  isMirrored,
  isSelected = false,
}: ReferenceNoteMarkerProps): ReactNode {
  const { accent, tint } = useTheme();
  const x = applyMirror(note.x, isMirrored);
  return (
    <View
      aria-hidden
      testID="reference-note-marker"
      style={[styles.marker, { left: `${x * 100}%`, top: `${note.y * 100}%` }]}
    >
      <Svg width={SIZE_PT} height={SIZE_PT}>
        {/* The dark ring keeps the marker visible on bright footage. */}
        <Circle
          {...RING}
          fill={isSelected ? tint : 'none'}
          stroke={COLORS.backdrop}
          strokeWidth={5}
        />
        {isSelected ? (
          <Circle {...RING} fill="none" stroke={accent} strokeWidth={3} />
        ) : (
          <Circle
            {...RING}
            fill="none"
            stroke={COLORS.thumb}
            strokeWidth={2}
            strokeDasharray={[6, 4]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    marginLeft: -SIZE_PT / 2,
    marginTop: -SIZE_PT / 2,
    pointerEvents: 'none',
  },
});
