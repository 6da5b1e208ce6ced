import Pointer from 'lucide-react-native/icons/pointer';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isValidBpm, roundBpm } from '../../../domain/bpm';
import { selectTempoSettings } from '../../../state/practiceStore';
import { Chip } from '../../../ui/buttons/Chip';
import { useIsLandscape } from '../../../ui/layout/useIsLandscape';
import { SPACING } from '../../../ui/tokens';
import { usePractice } from '../usePlayer';
import { BpmStepper } from './BpmStepper';
import { EstimateCard } from './EstimateCard';
import type { GridEditor } from './GridEditor';
import { GridStatusLine } from './GridStatusLine';
import { useGridActivity } from './useGridActivity';
import { useTapTempo } from './useTapTempo';

const BPM_RATIO_STEPS = [
  { ratio: 1 / 2, text: '÷2', label: 'Halve BPM' },
  { ratio: 2, text: '×2', label: 'Double BPM' },
];

export function TempoControls({ editor }: { editor: GridEditor }): ReactNode {
  const owner = usePractice(selectTempoSettings);
  const activity = useGridActivity(editor);
  const { isTapping, addTap } = useTapTempo((bpm) => editor.setBpm(bpm));
  const isSideSheet = useIsLandscape();
  // The card goes on the side toward which the sheet grows, so it never moves a control in use.
  const estimateCard = <EstimateCard editor={editor} activity={activity} />;

  return (
    <>
      {!isSideSheet && estimateCard}
      <BpmStepper bpm={owner.bpm} onChange={(bpm) => editor.setBpm(bpm)} />
      <GridStatusLine tempo={owner} status={isTapping ? 'tapping' : activity.status} />
      <View style={styles.chips}>
        {BPM_RATIO_STEPS.map(({ ratio, text, label }) => {
          const bpm = roundBpm((owner.bpm ?? 0) * ratio);
          return (
            <Chip
              key={label}
              label={text}
              aria-label={label}
              isDisabled={!isValidBpm(bpm)}
              onPress={() => editor.setBpm(bpm)}
            />
          );
        })}
        <View style={styles.chipPair}>
          <Chip
            label="Tap tempo"
            icon={Pointer}
            variant={isTapping ? 'tinted' : 'raised'}
            onPress={addTap}
          />
          <Chip
            label="Detect"
            icon={WandSparkles}
            isDisabled={activity.status === 'detecting'}
            onPress={() => editor.detectTempo()}
          />
        </View>
      </View>
      {isSideSheet && estimateCard}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  chipPair: { flexDirection: 'row', gap: SPACING.sm },
});
