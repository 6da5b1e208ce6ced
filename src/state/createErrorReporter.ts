import type { ShowNotice } from './noticeStore';

type ReportError = (error: unknown) => void;

/** Handles failures of background work, which no screen awaits: each is logged and shown. */
export interface ErrorReporter {
  reportSaveError: ReportError;
  /** For a failed write during a recording. Its events stay queued for the next write. */
  reportRecordingError: ReportError;
  reportLoadError: ReportError;
  reportAudioError: ReportError;
}

export function createErrorReporter(showNotice: ShowNotice): ErrorReporter {
  function createReportFunction(message: string): ReportError {
    return (error) => {
      console.warn(error);
      showNotice({ type: 'error', message });
    };
  }

  return {
    reportSaveError: createReportFunction(
      'That change wasn’t saved. Check your free space and try again.',
    ),
    reportRecordingError: createReportFunction(
      'Your latest taps aren’t saved yet. Your phone may be full.',
    ),
    reportLoadError: createReportFunction(
      'Your latest changes couldn’t be loaded. Reopen this screen.',
    ),
    reportAudioError: createReportFunction(
      'A sound couldn’t be played. Check it in Sounds & Visuals.',
    ),
  };
}
