import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { getActiveLoopRange } from '../../domain/practice/loop';
import { countItemsBefore } from '../../domain/primitives/timedItems';
import { removeReferenceNote } from '../../domain/reference/chartEdits';
import { EMPTY_REFERENCE_CHART, type ReferenceChart } from '../../domain/reference/referenceChart';
import type { Video } from '../../domain/video';
import { useReferenceChartQuery } from '../../state/queries';
import { useRuntime } from '../../state/useRuntime';

interface EditorSnapshot {
  chart: ReferenceChart;
  /** Index of the selected note; 0 for an empty chart. */
  noteIndex: number;
}

export interface ChartEditor extends EditorSnapshot {
  isSaving: boolean;
  hasUndo: boolean;
  selectNote: (noteIndex: number) => void;
  removeSelectedNote: () => void;
  removeAllNotes: () => void;
  undoRemoval: () => void;
}

/** Each edit is stored before it is shown, so a failed write changes nothing. */
export function useChartEditor(video: Video): ChartEditor {
  const { storage } = useRuntime();
  const { data: chart = EMPTY_REFERENCE_CHART, refetch } = useReferenceChartQuery(video.id);
  const [requestedIndex, setRequestedIndex] = useState(() =>
    countItemsBefore(chart.notes, getActiveLoopRange(video)?.startMs ?? 0),
  );
  const [undoStack, setUndoStack] = useState<EditorSnapshot[]>([]);
  const noteIndex = Math.max(0, Math.min(requestedIndex, chart.notes.length - 1));

  // Another screen can replace the notes, and a later undo would overwrite that change.
  if (!useIsFocused() && undoStack.length > 0) setUndoStack([]);

  const { mutate: saveEdit, isPending: isSaving } = useMutation({
    mutationFn: async (edit: EditorSnapshot & { undoStack: EditorSnapshot[] }) => {
      await storage.references.saveChart(video.id, edit.chart);
      // Joins the read that the write started. A new one would queue behind the takes' reloads.
      await refetch({ cancelRefetch: false });
      setRequestedIndex(edit.noteIndex);
      setUndoStack(edit.undoStack);
    },
  });

  function saveRemoval(editedChart: ReferenceChart): void {
    saveEdit({ chart: editedChart, noteIndex, undoStack: [{ chart, noteIndex }, ...undoStack] });
  }

  return {
    chart,
    noteIndex,
    isSaving,
    hasUndo: undoStack.length > 0,
    selectNote: setRequestedIndex,
    removeSelectedNote: () => saveRemoval(removeReferenceNote(chart, noteIndex)),
    removeAllNotes: () => saveRemoval(EMPTY_REFERENCE_CHART),
    undoRemoval: () => saveEdit({ ...undoStack[0], undoStack: undoStack.slice(1) }),
  };
}
