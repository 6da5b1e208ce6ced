import { convertToSampleCount, mixSamples } from './audio/signal';
import { encodeVideo } from './encodeVideo';
import { SAMPLE_SONG_DURATION_MS } from './sampleSong/chart';
import { createFrameRenderer } from './sampleSong/createFrameRenderer';
import { HEIGHT_PX, WIDTH_PX } from './sampleSong/highway';
import { renderMusic } from './sampleSong/renderMusic';
import { renderMetronomeClick } from './sounds/renderSound';

const CLICK_INTERVAL_MS = 800;
const CLICK_TRACK_DURATION_MS = 60_000;
/** Some hardware decoders reject smaller pictures. */
const CLICK_TRACK_SIZE_PX = 160;

/** Uses the metronome's click, so that both calibration steps have the same perceived onset. */
function renderClickTrack(): Float32Array {
  const track = new Float32Array(convertToSampleCount(CLICK_TRACK_DURATION_MS / 1000));
  const click = renderMetronomeClick();
  for (
    let timeMs = CLICK_INTERVAL_MS;
    timeMs < CLICK_TRACK_DURATION_MS;
    timeMs += CLICK_INTERVAL_MS
  ) {
    mixSamples(track, click, timeMs / 1000, 1);
  }
  return track;
}

async function generateVideos(): Promise<void> {
  await encodeVideo('assets/videos/calibration-clicks.mp4', {
    widthPx: CLICK_TRACK_SIZE_PX,
    heightPx: CLICK_TRACK_SIZE_PX,
    frameRateHz: 30,
    durationMs: CLICK_TRACK_DURATION_MS,
    audioChannels: [renderClickTrack()],
    renderFrame: () => new Uint8Array(CLICK_TRACK_SIZE_PX ** 2 * 4),
  });
  await encodeVideo('assets/videos/sample-song.mp4', {
    widthPx: WIDTH_PX,
    heightPx: HEIGHT_PX,
    frameRateHz: 60,
    durationMs: SAMPLE_SONG_DURATION_MS,
    audioChannels: renderMusic(),
    renderFrame: createFrameRenderer(),
  });
}

generateVideos().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
