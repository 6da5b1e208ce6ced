import type { LoopSection } from '../../../src/domain/practice/loopSection';
import type { VideoPatch } from '../../../src/storage/repositories/VideoRepository';
import { STREAM_LOOP, type TakePlan } from './simulateTake';

/** A copy of the sample song with its practice history. */
export interface ExampleVideo {
  /** Fixed, so that a URL can name it. Its takes are `ID-take-1`, `ID-take-2` and so on. */
  id: string;
  title: string;
  thumbnailTimeMs: number;
  daysSinceOpened: number;
  settings?: VideoPatch;
  sections?: Pick<LoopSection, 'name' | 'loopStartS' | 'loopEndS'>[];
  /** Oldest first. */
  takes?: (TakePlan & { name?: string; isReference?: boolean })[];
}

export const EXAMPLE_VIDEOS: ExampleVideo[] = [
  {
    id: 'judged',
    title: 'Starfall Circuit',
    thumbnailTimeMs: 24_000,
    daysSinceOpened: 0,
    settings: { ...STREAM_LOOP, loopEnabled: true, speedPct: 75, isMetronomeEnabled: true },
    sections: [
      { name: 'Opening holds', loopStartS: 8, loopEndS: 16 },
      { name: 'The stream', ...STREAM_LOOP },
      { name: 'Final flicks', loopStartS: 34, loopEndS: 42 },
    ],
    takes: [
      { speedPct: 50, passCount: 1, biasRealMs: -26, deviationRealMs: 12, isReference: true },
      { speedPct: 60, passCount: 2, biasRealMs: 34, deviationRealMs: 18 },
      { speedPct: 60, passCount: 2, biasRealMs: -16, deviationRealMs: 21 },
      { speedPct: 65, passCount: 2, biasRealMs: 12, deviationRealMs: 25 },
      { speedPct: 70, passCount: 2, biasRealMs: -10, deviationRealMs: 20 },
      { speedPct: 70, passCount: 3, biasRealMs: 6, deviationRealMs: 18 },
      { speedPct: 75, passCount: 5, biasRealMs: -2, deviationRealMs: 10, hasMistakes: true },
    ],
  },
  {
    id: 'unjudged',
    title: 'First clear',
    thumbnailTimeMs: 8300,
    daysSinceOpened: 1,
    settings: { loopStartS: 22, loopEndS: 25, loopEnabled: true, speedPct: 70 },
    takes: [
      { speedPct: 100, passCount: 1, biasRealMs: 0, deviationRealMs: 20, bpm: null },
      { speedPct: 100, passCount: 1, biasRealMs: 0, deviationRealMs: 20, bpm: 137 },
      { speedPct: 70, passCount: 3, biasRealMs: -14, deviationRealMs: 17 },
    ],
  },
  { id: 'unplayed', title: 'Flick practice', thumbnailTimeMs: 39_100, daysSinceOpened: 4 },
  { id: 'oldest', title: 'Sight read', thumbnailTimeMs: 1000, daysSinceOpened: 20 },
];

const LONG_NAME =
  'The “impossible” 16th-note stream after the second chorus, left hand leading, 100% / mirrored';

export const LONG_NAME_VIDEOS: ExampleVideo[] = EXAMPLE_VIDEOS.map((video) => ({
  ...video,
  title: `${video.title}: ${LONG_NAME}`,
  sections: video.sections?.map((section) => ({ ...section, name: LONG_NAME })),
  takes: video.takes?.map((take) => ({ ...take, name: LONG_NAME })),
}));
