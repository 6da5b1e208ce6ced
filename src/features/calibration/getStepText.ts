import { CALIBRATION_TAP_COUNT } from '../../domain/latency/calibration';
import type { CalibrationStatus } from '../../playback/calibration/CalibrationSession';
import type { ClickSource } from '../../playback/calibration/ClickTrack';

interface StepText {
  title: string;
  message: string;
  padHint: string;
  actionLabel: string;
}

const PURPOSE_MESSAGES: Record<ClickSource, string> = {
  video: 'This step measures how long after the video’s sound your taps arrive.',
  metronome: 'This step lines the metronome’s clicks up with the sound of your videos.',
};

const COMPLETION_TEXTS: Record<ClickSource, Omit<StepText, 'padHint'>> = {
  video: {
    title: 'Step 1 is done',
    message: 'Your taps were steady. Next, do the same with the metronome’s clicks.',
    actionLabel: 'Next step',
  },
  metronome: {
    title: 'Both steps are done',
    message: 'Your taps were steady. Check the two delays, then save them.',
    actionLabel: 'See result',
  },
};

function createRetryText(title: string, message: string): StepText {
  return { title, message, padHint: 'Clicks stopped', actionLabel: 'Try again' };
}

export function getStepText(source: ClickSource, status: CalibrationStatus): StepText {
  const prompt = { title: 'Tap with the clicks you hear', message: PURPOSE_MESSAGES[source] };
  switch (status) {
    case 'idle':
      return { ...prompt, padHint: 'Play the clicks, then tap here', actionLabel: 'Play clicks' };
    case 'countIn':
      return { ...prompt, padHint: 'Listen for the beat…', actionLabel: 'Start over' };
    case 'tapping':
      return { ...prompt, padHint: 'Tap anywhere here', actionLabel: 'Start over' };
    case 'complete':
      return { ...COMPLETION_TEXTS[source], padHint: 'You can stop tapping' };
    case 'erratic':
      return createRetryText(
        'Those taps were too uneven',
        'Tap once on every click, with one finger. Closing your eyes can help.',
      );
    case 'timedOut':
      return createRetryText(
        'The clicks ran out',
        `This step needs ${CALIBRATION_TAP_COUNT} taps within a minute. If you heard nothing, turn the volume up.`,
      );
    case 'interrupted':
      return createRetryText(
        'The clicks were interrupted',
        'Stay on this screen until the ring is full. It takes about 30 seconds.',
      );
    case 'failed':
      return createRetryText(
        'The clicks wouldn’t play',
        'Close any other app that is playing video, then try again.',
      );
  }
}
