import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOTE_TYPE_LABELS } from '../../components/noteTypeLabels';
import { getSide } from '../../domain/analysis/offsetStatistics';
import { applyMirror } from '../../domain/video';
import { useLiveRegion } from '../../ui/accessibility/useLiveRegion';
import { StepButton } from '../../ui/buttons/StepButton';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Slider } from '../../ui/inputs/Slider';
import { Card } from '../../ui/layout/Card';
import { useHasLargeText } from '../../ui/layout/useHasLargeText';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';
import type { ChartEditor } from './useChartEditor';

interface NoteStepperProps {
  editor: ChartEditor;
  isMirrored: boolean;
}

export function NoteStepper({
  editor: { chart, noteIndex, selectNote },
  isMirrored,
}: NoteStepperProps): ReactNode {
  const { formatNumber, formatVideoTime } = useFormatter();
  const hasLargeText = useHasLargeText();
  const noteCount = chart.notes.length;
  const { type, videoTimeMs, x } = chart.notes[noteIndex];
  const side = getSide(applyMirror(x, isMirrored));
  const title = `Note ${formatNumber(noteIndex + 1)} of ${formatNumber(noteCount)}`;
  const description = `${NOTE_TYPE_LABELS[type]} on the ${side} at ${formatVideoTime(videoTimeMs)}`;
  const liveRegionProps = useLiveRegion(`${title}, ${description}`);
  const descriptionText = (
    <Text variant="small" color={COLORS.textSecondary} align="center">
      {description}
    </Text>
  );

  return (
    <Card style={noteCount > 1 && styles.cardWithSlider}>
      <View style={styles.row}>
        <StepButton
          icon={ChevronLeft}
          label="Previous note"
          variant="raised"
          iconSizePt={22}
          isDisabled={noteIndex === 0}
          onStep={() => selectNote(noteIndex - 1)}
        />
        <View accessible {...liveRegionProps} style={styles.texts}>
          <Text variant="heading" align="center">
            {title}
          </Text>
          {!hasLargeText && descriptionText}
        </View>
        <StepButton
          icon={ChevronRight}
          label="Next note"
          variant="raised"
          iconSizePt={22}
          isDisabled={noteIndex === noteCount - 1}
          onStep={() => selectNote(noteIndex + 1)}
        />
      </View>
      {hasLargeText && descriptionText}
      {noteCount > 1 && (
        <Slider
          label="Selected note"
          value={noteIndex}
          valueText={`${title}, ${description}`}
          max={noteCount - 1}
          onChange={selectNote}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithSlider: { paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
});
