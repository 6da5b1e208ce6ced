import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useDisposable } from '../../../components/useDisposable';
import { selectActiveLatencyProfile } from '../../../domain/settings';
import type { TakeDetail } from '../../../domain/take';
import type { PlaybackController } from '../../../playback/PlaybackController';
import { TakeReplayer } from '../../../playback/replay/TakeReplayer';
import { usePreferences } from '../../../state/usePreferences';
import { useRuntime } from '../../../state/useRuntime';
import { useServices } from '../../../state/useServices';

/** Returns a replayer that starts at the take's speed and pauses on blur. Null until mounted. */
export function useTakeReplayer(
  controller: PlaybackController,
  detail: TakeDetail,
  selectedPassIndex: number | null,
  isMirrored: boolean,
): TakeReplayer | null {
  const { hostClock } = useServices();
  const { audioMixer } = useRuntime();
  const videoVolume = usePreferences(({ settings }) => settings.videoVolume);
  const outputLatencyMs = usePreferences(selectActiveLatencyProfile)?.outputLatencyMs ?? 0;
  // A take's events never change, so a new name or grid must not restart the replay.
  const [initialDetail] = useState(detail);

  const replayer = useDisposable(
    useCallback(() => {
      controller.setSpeedPct(initialDetail.take.speedPct);
      return new TakeReplayer({ hostClock, audioMixer, controller }, initialDetail);
    }, [audioMixer, controller, hostClock, initialDetail]),
  );
  useEffect(() => replayer?.selectPass(selectedPassIndex), [replayer, selectedPassIndex]);
  useEffect(() => replayer?.setMirrored(isMirrored), [replayer, isMirrored]);
  useEffect(() => replayer?.setOutputLatencyMs(outputLatencyMs), [replayer, outputLatencyMs]);
  useEffect(() => controller.setVideoVolume(videoVolume), [controller, videoVolume]);
  useFocusEffect(useCallback(() => () => controller.pause(), [controller]));
  return replayer;
}
