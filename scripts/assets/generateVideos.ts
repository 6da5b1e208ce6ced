import { CLICK_TRACK_DURATION_MS } from '../../src/domain/latency/calibration';
import { CLICK_TRACK_PATH, renderClickTrack } from './clickTrack';
import { encodeVideo } from './encodeVideo';
import { FRAME_RATE_HZ, SAMPLE_SONG_DURATION_MS, SAMPLE_SONG_PATH } from './sampleSong/chart';
import { createFrameRenderer } from './sampleSong/createFrameRenderer';
import { HEIGHT_PX, WIDTH_PX } from './sampleSong/highway';
import { renderMusic } from './sampleSong/renderMusic';

/** Some hardware decoders reject smaller pictures. */
const CLICK_TRACK_SIZE_PX = 160;

async function generateVideos(): Promise<void> {
  await encodeVideo(CLICK_TRACK_PATH, {
    widthPx: CLICK_TRACK_SIZE_PX,
    heightPx: CLICK_TRACK_SIZE_PX,
    frameRateHz: 30,
    durationMs: CLICK_TRACK_DURATION_MS,
    audioChannels: [renderClickTrack()],
    renderFrame: () => new Uint8Array(CLICK_TRACK_SIZE_PX ** 2 * 4),
  });
  await encodeVideo(SAMPLE_SONG_PATH, {
    widthPx: WIDTH_PX,
    heightPx: HEIGHT_PX,
    frameRateHz: FRAME_RATE_HZ,
    durationMs: SAMPLE_SONG_DURATION_MS,
    audioChannels: renderMusic(),
    renderFrame: createFrameRenderer(),
  });
}

void generateVideos();
