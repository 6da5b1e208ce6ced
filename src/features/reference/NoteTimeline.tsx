import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { NOTE_TYPES } from '../../domain/pad/noteStyle';
import { listNotesInRange } from '../../domain/reference/chartLookups';
import type { ReferenceNote } from '../../domain/reference/referenceChart';
import { findNearestNoteIndex, getTimelinePage } from '../../domain/reference/referenceTimeline';
import { applyMirror } from '../../domain/video';
import { usePreferences } from '../../state/usePreferences';
import { AxisLabel } from '../../ui/display/AxisLabel';
import { formatDuration, formatTimeRange } from '../../ui/formatting/formatTime';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { useLayoutWidth } from '../../ui/layout/useLayoutWidth';
import { COLORS, SPACING } from '../../ui/tokens';
import { HorizontalDragDetector } from '../../ui/touch/HorizontalDragDetector';
import { useTheme } from '../../ui/useTheme';
import type { ChartEditor } from './useChartEditor';

const DOT_DIAMETER_PT = 6;
const SELECTION_RADIUS_PT = 7;
const INSET_PT = SELECTION_RADIUS_PT + 2;

interface NoteTimelineProps {
  editor: ChartEditor;
  isMirrored: boolean;
  heightPt: number;
}

/** Plots the notes around the selected one: time runs across, and screen position runs down. */
export function NoteTimeline({
  editor: { chart, noteIndex, selectNote },
  isMirrored,
  heightPt,
}: NoteTimelineProps): ReactNode {
  const { accent } = useTheme();
  const { formatCount } = useFormatter();
  const noteStyles = usePreferences((preferences) => preferences.noteStyles);
  const [widthPt, onLayout] = useLayoutWidth();

  const selectedNote = chart.notes[noteIndex];
  const page = getTimelinePage(chart, selectedNote.videoTimeMs);
  const pageNotes = listNotesInRange(chart, page);
  const scalePtPerMs = Math.max(widthPt - 2 * INSET_PT, 1) / (page.endMs - page.startMs);
  const getXPt = (note: ReferenceNote): number =>
    INSET_PT + (note.videoTimeMs - page.startMs) * scalePtPerMs;
  const getYPt = ({ x }: ReferenceNote): number =>
    INSET_PT + applyMirror(x, isMirrored) * (heightPt - 2 * INSET_PT);

  /** Round caps turn a short segment into a dot, and a hold's segment into a bar. */
  function buildSegment(note: ReferenceNote): string {
    const lengthPt = note.type === 'hold' ? note.durationMs * scalePtPerMs : 0.1;
    return `M${getXPt(note)} ${getYPt(note)}h${lengthPt}`;
  }

  function selectNoteAt(xPt: number): void {
    selectNote(findNearestNoteIndex(chart, page, page.startMs + (xPt - INSET_PT) / scalePtPerMs));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Timeline of ${formatCount(pageNotes.length, 'note')}, ${formatTimeRange(page)}`}
      style={styles.timeline}
    >
      <View style={[styles.positionAxis, { height: heightPt }]}>
        <AxisLabel text="Left" />
        <AxisLabel text="Right" />
      </View>
      <View style={styles.plotColumn}>
        <HorizontalDragDetector onDrag={selectNoteAt}>
          <View onLayout={onLayout} style={styles.plot}>
            <Svg width="100%" height={heightPt}>
              <Line
                x1={getXPt(selectedNote)}
                x2={getXPt(selectedNote)}
                y1={0}
                y2={heightPt}
                stroke={COLORS.track}
                strokeWidth={2}
              />
              {NOTE_TYPES.map((type) => (
                <Path
                  key={type}
                  d={pageNotes
                    .filter((note) => note.type === type)
                    .map(buildSegment)
                    .join('')}
                  stroke={noteStyles[type].color}
                  strokeWidth={DOT_DIAMETER_PT}
                  strokeLinecap="round"
                />
              ))}
              <Circle
                cx={getXPt(selectedNote)}
                cy={getYPt(selectedNote)}
                r={SELECTION_RADIUS_PT}
                fill="none"
                stroke={accent}
                strokeWidth={2}
              />
            </Svg>
          </View>
        </HorizontalDragDetector>
        <View style={styles.timeAxis}>
          <AxisLabel text={formatDuration(page.startMs)} />
          <AxisLabel text={formatDuration(page.endMs)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', gap: SPACING.sm },
  positionAxis: { justifyContent: 'space-between' },
  plotColumn: { flex: 1, gap: SPACING.xs },
  plot: { overflow: 'hidden', borderRadius: SPACING.sm, backgroundColor: COLORS.background },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
