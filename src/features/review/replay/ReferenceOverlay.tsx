import type { ReactNode } from 'react';

import { ReferenceNoteMarker } from '../../../components/video/ReferenceNoteMarker';
import { useVideoTime } from '../../../components/video/useVideoTime';
import { listNotesInRange } from '../../../domain/reference/chartLookups';
import { useReview } from '../useReview';

/** Video time before and after a note. At 200% it still spans one clock sample. */
const VISIBLE_MARGIN_MS = 70;
const RESOLUTION_MS = 10;

/** Marks the reference notes that are due at the playhead. */
export function ReferenceOverlay(): ReactNode {
  const { chart, playback, isMirrored } = useReview();
  const videoTimeMs = useVideoTime(playback.controller, RESOLUTION_MS);
  const notes = listNotesInRange(chart, {
    startMs: videoTimeMs - VISIBLE_MARGIN_MS,
    endMs: videoTimeMs + VISIBLE_MARGIN_MS,
  });
  // Index keys reuse the mounted views for later notes.
  return notes.map((note, index) => (
    <ReferenceNoteMarker key={index} note={note} isMirrored={isMirrored} />
  ));
}
