import { createContext, type ComponentType } from 'react';

import type { TakeAnalysis } from '../../domain/analysis/analyzeTake';
import type { Finding } from '../../domain/analysis/findings';
import type { ReferenceChart } from '../../domain/referenceChart';
import type { TakeDetail } from '../../domain/take';
import type { PlaybackController } from '../../playback/PlaybackController';
import type { TakeReplayer } from '../../playback/replay/TakeReplayer';
import type { PracticeState } from '../../state/practiceStore';
import { useRequiredContext } from '../../state/useRequiredContext';

export interface ReviewInputs {
  detail: TakeDetail;
  chart: ReferenceChart;
  practice: PracticeState;
  playback: { controller: PlaybackController; VideoSurface: ComponentType };
}

interface Review extends ReviewInputs {
  replayer: TakeReplayer;
  /** Covers every pass. */
  takeAnalysis: TakeAnalysis;
  /** Covers the selected pass, or every pass while `selectedPassIndex` is null. */
  analysis: TakeAnalysis;
  findings: Finding[];
  selectedPassIndex: number | null;
  selectPass: (passIndex: number | null) => void;
  isMirrored: boolean;
  setIsMirrored: (isMirrored: boolean) => void;
  isOverlayVisible: boolean;
  setIsOverlayVisible: (isVisible: boolean) => void;
  openPlayer: () => void;
}

export const ReviewContext = createContext<Review | null>(null);

export function useReview(): Review {
  return useRequiredContext(ReviewContext, 'ReviewContext');
}
