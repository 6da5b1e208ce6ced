import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { isTooLongToAnalyze } from '../../../domain/audio/audioAnalysis';
import { selectTempoSettings } from '../../../state/practiceStore';
import { useAudioAnalysisQuery } from '../../../state/queries';
import { useRuntime } from '../../../state/useRuntime';
import { usePractice } from '../usePlayer';
import type { GridActivity, GridEditor } from './GridEditor';
import { isSection } from './gridOwner';

/** Returns the editor's activity or, while it has none, the outcome of the automatic analysis. */
export function useGridActivity(editor: GridEditor): GridActivity {
  const { audioAnalyzer } = useRuntime();
  const videoId = usePractice(({ video }) => video.id);
  const owner = usePractice(selectTempoSettings);
  const { ownerId, activity } = useStore(editor.store);
  const { data: analysis } = useAudioAnalysisQuery(videoId);
  const isAnalyzing = useSyncExternalStore(audioAnalyzer.subscribe, () =>
    audioAnalyzer.isAnalyzing(videoId),
  );

  if (ownerId === owner.id && activity.status !== 'idle') return activity;
  if (isSection(owner) || owner.gridSource !== 'default') return { status: 'idle' };
  if (isTooLongToAnalyze(owner.durationMs)) return { status: 'tooLong' };
  if (!analysis) return { status: isAnalyzing ? 'detecting' : 'idle' };
  if (analysis.tempo === null) return { status: 'noBeat' };
  return { status: 'offering', estimate: analysis.tempo };
}
