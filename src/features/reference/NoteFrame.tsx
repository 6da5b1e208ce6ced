import { useEffect, type ReactNode } from 'react';

import { ReferenceNoteMarker } from '../../components/video/ReferenceNoteMarker';
import { useVideoPlayback } from '../../components/video/useVideoPlayback';
import { VideoFailure } from '../../components/video/VideoFailure';
import { VideoViewport } from '../../components/video/VideoViewport';
import { listNotesInRange } from '../../domain/reference/chartLookups';
import type { Video } from '../../domain/video';
import { StatusView } from '../../ui/display/StatusView';
import type { ChartEditor } from './useChartEditor';

/** A seek shows the frame at or before its target. Half a 60 fps frame makes that the nearest. */
const FRAME_ROUNDING_MS = 8;
/** Notes this close to the selected one form a chord with it, and are marked too. */
const CHORD_WINDOW_MS = 30;

interface NoteFrameProps {
  video: Video;
  editor: ChartEditor;
}

/** The video, paused at the selected note. */
export function NoteFrame({ video, editor: { chart, noteIndex } }: NoteFrameProps): ReactNode {
  const playback = useVideoPlayback(video);
  const selectedNote = chart.notes[noteIndex];
  const { videoTimeMs } = selectedNote;

  useEffect(() => {
    if (playback.status === 'ready') playback.controller.seek(videoTimeMs + FRAME_ROUNDING_MS);
  }, [playback, videoTimeMs]);

  if (playback.status === 'loading') return <StatusView status="loading" label="Loading video" />;
  if (playback.status === 'failed') {
    return <VideoFailure message="You can still edit its notes." />;
  }

  const chordNotes = listNotesInRange(chart, {
    startMs: videoTimeMs - CHORD_WINDOW_MS,
    endMs: videoTimeMs + CHORD_WINDOW_MS,
  });
  return (
    <VideoViewport
      VideoSurface={playback.VideoSurface}
      aspectRatio={video.widthPx / video.heightPx}
      isMirrored={video.mirrored}
    >
      {chordNotes.map((note, index) => (
        <ReferenceNoteMarker
          key={index}
          note={note}
          isMirrored={video.mirrored}
          isSelected={note === selectedNote}
        />
      ))}
    </VideoViewport>
  );
}
