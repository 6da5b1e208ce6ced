import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { TakeConditions } from '../../../domain/take';
import { useRuntime } from '../../../state/useRuntime';
import { useReview } from '../useReview';

type GridPatch = Partial<Pick<TakeConditions, 'bpm' | 'firstBeatMs' | 'subdivision'>>;

/** Changes the grid that the reviewed take is measured against. */
export function useTakeGridMutation(): UseMutationResult<void, Error, GridPatch> {
  const { storage } = useRuntime();
  const { take } = useReview().detail;
  return useMutation({
    mutationFn: (patch) => storage.takes.applyGrid([take.id], { ...take, ...patch }),
  });
}
