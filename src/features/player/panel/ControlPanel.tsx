import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlayButton } from '../../../components/video/PlayButton';
import { TimeReadout } from '../../../components/video/TimeReadout';
import { IconButton } from '../../../ui/buttons/IconButton';
import { useHasLargeText } from '../../../ui/layout/useHasLargeText';
import { GUTTER_PT, MIN_TOUCH_TARGET_PT, READABLE_WIDTH_STYLE, SPACING } from '../../../ui/tokens';
import { FrameStepButtons } from '../controls/FrameStepButtons';
import { MirrorControl } from '../controls/MirrorControl';
import { RestartButton } from '../controls/RestartButton';
import { RecordButton } from '../recording/RecordButton';
import { RecordingStatus } from '../recording/RecordingStatus';
import { Scrubber } from '../scrubber/Scrubber';
import { usePlayer, usePractice, useRecordingState } from '../usePlayer';
import { LoopCard } from './LoopCard';
import { MetronomeCard } from './MetronomeCard';
import { SpeedCard } from './SpeedCard';
import { useIsCompactPanel } from './useIsCompactPanel';

const REGULAR_SIZES_PT = { gutter: GUTTER_PT, gap: 10, scrubber: 58, play: 68, record: 56 };
const COMPACT_SIZES_PT = { gutter: SPACING.sm, gap: 6, scrubber: 44, play: 52, record: 48 };

/** The controls below a landscape recording on an upright screen. */
export function ControlPanel(): ReactNode {
  const insets = useSafeAreaInsets();
  const { session, openSheet } = usePlayer();
  const { status } = useRecordingState();
  const durationMs = usePractice(({ video }) => video.durationMs);
  const hasLargeText = useHasLargeText();
  const sizesPt = useIsCompactPanel() ? COMPACT_SIZES_PT : REGULAR_SIZES_PT;
  const { gap } = sizesPt;

  return (
    <View style={[styles.panel, { gap, paddingBottom: Math.max(insets.bottom, sizesPt.gutter) }]}>
      <View style={styles.timeline}>
        <View style={styles.timeRow}>
          <TimeReadout
            controller={session.controller}
            durationMs={status === 'recording' ? undefined : durationMs}
            isLarge
          />
          {status === 'recording' ? <RecordingStatus /> : <FrameStepButtons />}
        </View>
        <Scrubber heightPt={sizesPt.scrubber} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ gap, paddingHorizontal: sizesPt.gutter }}
      >
        <LoopCard />
        <View style={[{ gap }, !hasLargeText && styles.cardRow]}>
          <View style={!hasLargeText && styles.cardColumn}>
            <SpeedCard />
          </View>
          <View style={!hasLargeText && styles.cardColumn}>
            <MetronomeCard />
          </View>
        </View>
      </ScrollView>
      <View style={styles.transport}>
        <MirrorControl />
        <RestartButton />
        <PlayButton
          controller={session.controller}
          isDisabled={status === 'countdown'}
          sizePt={sizesPt.play}
          iconSizePt={28}
        />
        <IconButton icon={Volume2} label="Volume" onPress={() => openSheet('volume')} />
        <RecordButton sizePt={sizesPt.record} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...READABLE_WIDTH_STYLE, flexShrink: 1 },
  timeline: { paddingHorizontal: GUTTER_PT },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET_PT,
  },
  cardRow: { flexDirection: 'row' },
  cardColumn: { flex: 1 },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
