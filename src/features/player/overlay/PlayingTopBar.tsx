import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlayButton } from '../../../components/video/PlayButton';
import { TimeReadout } from '../../../components/video/TimeReadout';
import { LiveMeter } from '../controls/LiveMeter';
import { RestartButton } from '../controls/RestartButton';
import { SpeedControl } from '../controls/SpeedControl';
import { useIsPlaying, usePlayer, useRecordingState } from '../usePlayer';
import type { OverlayWidthClass } from './getOverlayWidthClass';
import { overlayStyles } from './overlayStyles';
import { RecordPill } from './RecordPill';

/** The only controls during playback, a countdown and a recording. */
export function PlayingTopBar({ widthClass }: { widthClass: OverlayWidthClass }): ReactNode {
  const { controller } = usePlayer().session;
  const { status } = useRecordingState();
  const isPlaying = useIsPlaying();
  const { row, pill, pillButton, trailing } = overlayStyles;
  const isRecording = status === 'recording';
  const isNarrow = widthClass === 'narrow';
  const adjustments = (
    <>
      <RestartButton variant="overVideo" />
      <SpeedControl variant="overVideo" />
    </>
  );
  // A paused recording has no offsets to show, and its position and speed can change.
  const meterOrAdjustments = isPlaying ? (
    <LiveMeter isOverVideo />
  ) : (
    <View style={row}>{adjustments}</View>
  );

  if (status === 'countdown') return <RecordPill style={trailing} />;
  return (
    <>
      <View style={row}>
        <PlayButton controller={controller} variant="overVideo" iconSizePt={20} />
        {!isRecording && adjustments}
        {widthClass === 'extraWide' && (
          <View style={[pill, pillButton]}>
            <TimeReadout controller={controller} />
          </View>
        )}
        {!isNarrow && meterOrAdjustments}
        <RecordPill style={trailing} />
      </View>
      {isNarrow && meterOrAdjustments}
    </>
  );
}
