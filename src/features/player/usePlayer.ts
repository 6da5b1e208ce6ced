import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { RecordingState } from '../../playback/recording/RecordingState';
import type { PracticeActions, PracticeData, PracticeStore } from '../../state/practiceStore';
import { useRequiredContext } from '../../state/useRequiredContext';
import type { PlayerSession } from './openPlayerSession';
import { isRecordingActive } from './recording/isRecordingActive';

export type PlayerSheetName = 'metronome' | 'sections' | 'volume' | 'menu';

/** Constant for the life of the screen: components subscribe to the stores that they need. */
interface PlayerContextValue extends Omit<PlayerSession, 'dispose'> {
  practiceStore: PracticeStore;
  playheadMs: SharedValue<number>;
  openSheet: (sheetName: PlayerSheetName) => void;
}

export const PlayerContext = createContext<PlayerContextValue | null>(null);

export function usePlayer(): PlayerContextValue {
  return useRequiredContext(PlayerContext, 'PlayerContext');
}

export function usePractice<Value>(selector: (data: PracticeData) => Value): Value {
  return useStore(usePlayer().practiceStore, selector);
}

export function usePracticeActions(): PracticeActions {
  return usePlayer().practiceStore.getState().actions;
}

export function useIsPlaying(): boolean {
  return useStore(usePlayer().session.controller.store, (state) => state.isPlaying);
}

export function useIsRecordingActive(): boolean {
  return useStore(usePlayer().session.recording.store, isRecordingActive);
}

export function useRecordingState(): RecordingState {
  return useStore(usePlayer().session.recording.store);
}
