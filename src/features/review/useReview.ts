import { createContext, type ComponentType } from 'react';
import type { StoreApi } from 'zustand';

import type { TakeAnalysis } from '../../domain/analysis/analyzeTake';
import type { Finding } from '../../domain/analysis/findings';
import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { TakeDetail } from '../../domain/take';
import type { PlaybackController } from '../../playback/PlaybackController';
import type { TakeReplayer } from '../../playback/replay/TakeReplayer';
import type { PracticeState } from '../../state/practiceStore';
import { useRequiredContext } from '../../state/useRequiredContext';
import type { StripPoint } from './strip/stripPoints';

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
  filteredAnalysis: TakeAnalysis;
  findings: Finding[];
  /** Omits the passes without an event, such as the one in which Stop was pressed. */
  tappedPassIndexes: number[];
  selectedPassIndex: number | null;
  selectPass: (passIndex: number | null) => void;
  /** A store, so that dragging along the strip re-renders only the strip. */
  selectionStore: StoreApi<{ point: StripPoint | null }>;
  isMirrored: boolean;
  setIsMirrored: (isMirrored: boolean) => void;
  isOverlayVisible: boolean;
  setIsOverlayVisible: (isVisible: boolean) => void;
  openPlayer: () => void;
  openReferenceEditor: () => void;
}

export const ReviewContext = createContext<Review | null>(null);

export function useReview(): Review {
  return useRequiredContext(ReviewContext, 'ReviewContext');
}
