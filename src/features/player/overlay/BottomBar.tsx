import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '../../../components/video/PlayButton';
import { TimeReadout } from '../../../components/video/TimeReadout';
import { IconButton } from '../../../ui/buttons/IconButton';
import { COLORS, OVER_VIDEO_STYLE, RADII, SPACING } from '../../../ui/tokens';
import { FrameStepButtons } from '../controls/FrameStepButtons';
import { LoopPointSteppers } from '../controls/LoopPointSteppers';
import { RestartButton } from '../controls/RestartButton';
import { useLoopActions } from '../controls/useLoopActions';
import { RecordButton } from '../recording/RecordButton';
import { Scrubber } from '../scrubber/Scrubber';
import { usePlayer, usePractice } from '../usePlayer';
import type { OverlayWidthClass } from './getOverlayWidthClass';
import { overlayStyles } from './overlayStyles';
import { PillButton } from './PillButton';
import { RecordPill } from './RecordPill';

interface BottomBarProps {
  widthClass: OverlayWidthClass;
  onCollapse: () => void;
}

const SCRUBBER_HEIGHT_PT = 46;

export function BottomBar({ widthClass, onCollapse }: BottomBarProps): ReactNode {
  const { controller } = usePlayer().session;
  const { setEnabled } = useLoopActions();
  const durationMs = usePractice(({ video }) => video.durationMs);
  const loopEnabled = usePractice(({ video }) => video.loopEnabled);
  const { row, trailing } = overlayStyles;
  const isExtraWide = widthClass === 'extraWide';

  const timeReadout = <TimeReadout controller={controller} durationMs={durationMs} />;
  const loopToggle = (
    <PillButton
      icon={Repeat}
      label="Loop"
      isOn={loopEnabled}
      isIconOnly={!isExtraWide}
      onPress={() => setEnabled(!loopEnabled)}
      style={styles.raised}
    />
  );
  const collapseButton = (
    <IconButton icon={ChevronDown} label="Hide controls" variant="plain" onPress={onCollapse} />
  );

  if (widthClass === 'narrow') {
    return (
      <View style={styles.bar}>
        <View>
          <View style={[row, styles.spaceBetween]}>
            {timeReadout}
            {collapseButton}
          </View>
          <Scrubber heightPt={SCRUBBER_HEIGHT_PT} />
        </View>
        <LoopPointSteppers />
        <View style={row}>
          <PlayButton controller={controller} />
          <FrameStepButtons style={styles.fill} />
          {loopToggle}
          <RecordButton />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <View style={row}>
        {widthClass === 'medium' && timeReadout}
        <View style={styles.fill}>
          <Scrubber heightPt={SCRUBBER_HEIGHT_PT} />
        </View>
        {collapseButton}
      </View>
      <View style={row}>
        <PlayButton controller={controller} />
        {isExtraWide && <RestartButton variant="plain" />}
        <FrameStepButtons />
        {widthClass !== 'medium' && timeReadout}
        <LoopPointSteppers style={[styles.steppers, trailing]} />
        {loopToggle}
        {isExtraWide ? <RecordPill style={styles.raised} /> : <RecordButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...OVER_VIDEO_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  raised: { backgroundColor: COLORS.raised },
  fill: { flex: 1 },
  spaceBetween: { justifyContent: 'space-between' },
  steppers: { flex: 1, maxWidth: 320 },
});
