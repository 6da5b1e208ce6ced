import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlayButton } from '../../../components/PlayButton';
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
  const isRecording = status === 'recording';
  const isMeterInline = widthClass !== 'narrow';
  const adjustments = (
    <>
      <RestartButton variant="overVideo" />
      <SpeedControl variant="overVideo" />
    </>
  );

  if (status === 'countdown') return <RecordPill />;
  return (
    <>
      <View style={overlayStyles.row}>
        <PlayButton controller={controller} variant="overVideo" iconSizePt={20} />
        {!isRecording && adjustments}
        {isMeterInline && <LiveMeter isOverVideo />}
        <RecordPill />
      </View>
      {!isPlaying && <View style={overlayStyles.row}>{adjustments}</View>}
      {!isMeterInline && <LiveMeter isOverVideo />}
    </>
  );
}
