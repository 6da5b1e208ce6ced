import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePlayhead } from '../../components/video/usePlayhead';
import type { PracticeStore } from '../../state/practiceStore';
import { MetronomeSheet } from './metronome/MetronomeSheet';
import type { PlayerSession } from './openPlayerSession';
import { PlayerMenu } from './overlay/PlayerMenu';
import { PlayerLayout } from './PlayerLayout';
import { RecordingOutcome } from './recording/RecordingOutcome';
import { SectionsSheet } from './sections/SectionsSheet';
import { UnplayableVideo } from './UnplayableVideo';
import { PlayerContext, type PlayerSheetName } from './usePlayer';
import { usePlayerFocus } from './usePlayerFocus';
import { VolumeSheet } from './volume/VolumeSheet';

interface PlayerProps {
  playerSession: PlayerSession;
  practiceStore: PracticeStore;
}

export function Player({ playerSession, practiceStore }: PlayerProps): ReactNode {
  const { session } = playerSession;
  const playheadMs = usePlayhead(session.controller);
  const hasFailed = useStore(session.controller.store, ({ status }) => status === 'failed');
  const [sheetName, setSheetName] = useState<PlayerSheetName | null>(null);
  const contextValue = useMemo(
    () => ({ ...playerSession, practiceStore, playheadMs, openSheet: setSheetName }),
    [playerSession, playheadMs, practiceStore],
  );
  const closeSheet = (): void => setSheetName(null);
  usePlayerFocus(session, practiceStore);

  return (
    <PlayerContext value={contextValue}>
      {hasFailed ? <UnplayableVideo /> : <PlayerLayout />}
      <MetronomeSheet isVisible={sheetName === 'metronome'} onClose={closeSheet} />
      <SectionsSheet isVisible={sheetName === 'sections'} onClose={closeSheet} />
      <VolumeSheet isVisible={sheetName === 'volume'} onClose={closeSheet} />
      <PlayerMenu isVisible={sheetName === 'menu'} onClose={closeSheet} />
      <RecordingOutcome />
    </PlayerContext>
  );
}
