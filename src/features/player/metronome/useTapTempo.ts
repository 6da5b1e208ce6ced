import { useEffect, useState } from 'react';

import { NORMAL_SPEED_PCT } from '../../../domain/practice/speed';
import {
  appendTempoTap,
  getTappedBpm,
  MAX_TAP_INTERVAL_MS,
} from '../../../domain/practice/tapTempo';
import { useServices } from '../../../state/useServices';
import { usePlayer } from '../usePlayer';

interface TapTempo {
  isTapping: boolean;
  addTap: () => void;
}

export function useTapTempo(onBpm: (bpm: number) => void): TapTempo {
  const { hostClock } = useServices();
  const { controller } = usePlayer().session;
  const [tapHostTimesMs, setTapHostTimesMs] = useState<number[]>([]);

  useEffect(() => {
    if (tapHostTimesMs.length === 0) return undefined;
    return hostClock.startTimer(MAX_TAP_INTERVAL_MS, () => setTapHostTimesMs([]));
  }, [hostClock, tapHostTimesMs]);

  function addTap(): void {
    const hostTimesMs = appendTempoTap(tapHostTimesMs, hostClock.getHostTimeMs());
    setTapHostTimesMs(hostTimesMs);
    // While paused, the user taps from memory, at the song's own speed.
    const { isPlaying, speedPct } = controller.store.getState();
    const bpm = getTappedBpm(hostTimesMs, isPlaying ? speedPct : NORMAL_SPEED_PCT);
    if (bpm !== null) onBpm(bpm);
  }

  return { isTapping: tapHostTimesMs.length > 0, addTap };
}
