import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { useTakeAnalysis } from '../../components/results/useTakeAnalysis';
import { filterAnalysisByPass } from '../../domain/analysis/analyzeTake';
import { listFindings } from '../../domain/analysis/findings';
import { useTakeReplayer } from './replay/useTakeReplayer';
import type { StripPoint } from './strip/stripPoints';
import { ReviewContext, type ReviewInputs } from './useReview';

export function ReviewProvider({
  children,
  ...inputs
}: PropsWithChildren<ReviewInputs>): ReactNode {
  const { detail, chart, practice, playback } = inputs;
  const router = useRouter();
  const { autoplay } = useLocalSearchParams<{ autoplay?: string }>();
  const [selectedPassIndex, setSelectedPassIndex] = useState<number | null>(null);
  const [isMirrored, setIsMirrored] = useState(practice.video.mirrored);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const [selectionStore] = useState(() =>
    createStore<{ point: StripPoint | null }>(() => ({ point: null })),
  );

  const takeAnalysis = useTakeAnalysis(detail, chart);
  const findings = useMemo(() => listFindings(takeAnalysis), [takeAnalysis]);
  const filteredAnalysis = useMemo(
    () => filterAnalysisByPass(takeAnalysis, selectedPassIndex),
    [takeAnalysis, selectedPassIndex],
  );
  const tappedPassIndexes = useMemo(
    () => [...new Set(detail.events.map(({ passIndex }) => passIndex))],
    [detail.events],
  );
  const replayer = useTakeReplayer(playback.controller, detail, selectedPassIndex, isMirrored);
  useEffect(() => {
    if (autoplay === 'true') replayer?.play();
  }, [autoplay, replayer]);
  if (replayer === null) return null;

  return (
    <ReviewContext
      value={{
        ...inputs,
        replayer,
        takeAnalysis,
        filteredAnalysis,
        findings,
        tappedPassIndexes,
        selectedPassIndex,
        selectPass: setSelectedPassIndex,
        selectionStore,
        isMirrored,
        setIsMirrored,
        isOverlayVisible,
        setIsOverlayVisible,
        openPlayer: () => router.dismissTo(`/videos/${practice.video.id}`),
        openReferenceEditor: () => router.navigate(`/videos/${practice.video.id}/reference`),
      }}
    >
      {children}
    </ReviewContext>
  );
}
