import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '../../../components/PlayButton';
import { TimeReadout } from '../../../components/TimeReadout';
import { IconButton } from '../../../ui/IconButton';
import { IconToggle } from '../../../ui/IconToggle';
import { OVER_VIDEO_STYLE, RADII, SPACING } from '../../../ui/tokens';
import { FrameStepButtons } from '../controls/FrameStepButtons';
import { LoopPointSteppers } from '../controls/LoopPointSteppers';
import { useLoopActions } from '../controls/useLoopActions';
import { RecordButton } from '../recording/RecordButton';
import { Scrubber } from '../scrubber/Scrubber';
import { usePlayer, usePractice } from '../usePlayer';
import type { OverlayWidthClass } from './getOverlayWidthClass';
import { overlayStyles } from './overlayStyles';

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

  const timeReadout = <TimeReadout controller={controller} durationMs={durationMs} />;
  const loopToggle = (
    <IconToggle icon={Repeat} label="Loop" isOn={loopEnabled} onChange={setEnabled} />
  );
  const collapseButton = (
    <IconButton icon={ChevronDown} label="Hide controls" variant="plain" onPress={onCollapse} />
  );

  if (widthClass === 'narrow') {
    return (
      <View style={styles.bar}>
        <View>
          <View style={[row, styles.spread]}>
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
        <FrameStepButtons />
        {widthClass === 'wide' && timeReadout}
        <LoopPointSteppers style={[styles.steppers, trailing]} />
        {loopToggle}
        <RecordButton />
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
  fill: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  steppers: { flex: 1, maxWidth: 320 },
});
