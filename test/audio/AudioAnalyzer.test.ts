import { synthesizeSong } from '../../scripts/tempo/synthesizeSong';
import { AudioAnalyzer } from '../../src/audio/AudioAnalyzer';
import { insertVideoWithAudio, matchTimeMs, synthesizeTempoChange } from '../support/audioFixtures';
import { buildMp4 } from '../support/buildMp4';
import { VIDEO_ID } from '../support/buildVideo';
import { insertVideo, openTestStorage } from '../support/storageFixtures';

const SONG_SAMPLES = synthesizeSong({ bpm: 150, firstBeatMs: 1000, durationMs: 8000 });
const LATE_AUDIO_MP4 = buildMp4([{ handlerType: 'soun', editListWords: [0, 1, 72, -1] }]);
const TOO_LONG_VIDEO = { durationMs: 600_001 };

let fixture;
let analyzer;
let decodePcm;

beforeEach(async () => {
  fixture = await openTestStorage();
  analyzer = new AudioAnalyzer(fixture.services, fixture.storage);
  decodePcm = jest.spyOn(fixture.services.audioDevice, 'decodePcm');
});

function runSlices() {
  return fixture.services.hostClock.advanceTimeAsync(0);
}

async function finishJob(job) {
  const [result] = await Promise.all([job, runSlices()]);
  return result;
}

function insertSong(overrides, bytes) {
  return insertVideoWithAudio(fixture, SONG_SAMPLES, overrides, bytes);
}

const readVideo = () => fixture.storage.videos.getVideo(VIDEO_ID);
const readAnalysis = () => fixture.storage.audioAnalyses.getAnalysis(VIDEO_ID);

describe('analyzeVideo', () => {
  test('applies a confident grid', async () => {
    await finishJob(analyzer.analyzeVideo(await insertSong()));

    expect(await readVideo()).toMatchObject({
      bpm: 150,
      firstBeatMs: matchTimeMs(1000),
      isGridAligned: true,
    });
  });

  test('keeps a grid that the user set', async () => {
    await finishJob(analyzer.analyzeVideo(await insertSong({ bpm: 99, gridSource: 'user' })));

    expect(await readVideo()).toMatchObject({ bpm: 99, firstBeatMs: 0 });
  });

  test('stores an estimate that is not confident without applying it', async () => {
    await finishJob(
      analyzer.analyzeVideo(await insertVideoWithAudio(fixture, synthesizeTempoChange())),
    );

    expect((await readAnalysis()).tempo).toMatchObject({ bpm: 150, isConfident: false });
    expect((await readVideo()).bpm).toBeNull();
  });

  test('stores an empty analysis of a video without audio', async () => {
    await finishJob(analyzer.analyzeVideo(await insertVideo(fixture)));

    expect(await readAnalysis()).toMatchObject({ tempo: null, waveform: { length: 0 } });
  });

  test('delays the first beat by the late start of the audio track', async () => {
    await finishJob(analyzer.analyzeVideo(await insertSong({}, LATE_AUDIO_MP4)));

    expect((await readVideo()).firstBeatMs).toEqual(matchTimeMs(1120));
  });

  test('delays the waveform by the late start of the audio track', async () => {
    await finishJob(analyzer.analyzeVideo(await insertSong({}, LATE_AUDIO_MP4)));

    const { waveform } = await readAnalysis();
    expect(waveform.findIndex((peak) => peak > 0)).toBe(223);
  });

  test('decodes once when the video is opened twice', async () => {
    const video = await insertVideo(fixture);

    await finishJob(Promise.all([analyzer.analyzeVideo(video), analyzer.analyzeVideo(video)]));

    expect(decodePcm).toHaveBeenCalledTimes(1);
  });

  test('does not decode a video over 10 minutes', async () => {
    await analyzer.analyzeVideo(await insertSong(TOO_LONG_VIDEO));

    expect(decodePcm).not.toHaveBeenCalled();
  });

  test('applies the grid on the next call after a failed save', async () => {
    const video = await insertSong();
    fixture.services.failures.failOnce(/update "videos"/);
    await expect(finishJob(analyzer.analyzeVideo(video))).rejects.toThrow();

    await finishJob(analyzer.analyzeVideo(video));

    expect((await readVideo()).bpm).toBe(150);
  });

  test('reports its status to subscribers', async () => {
    const statuses = [];
    analyzer.subscribe(() => statuses.push(analyzer.isAnalyzing(VIDEO_ID)));

    await finishJob(analyzer.analyzeVideo(await insertVideo(fixture)));

    expect(statuses).toEqual([true, false]);
  });
});

describe('setSuspended', () => {
  async function resumeJob(job) {
    analyzer.setSuspended(false);
    await finishJob(job);
  }

  test('defers decoding until resumed', async () => {
    analyzer.setSuspended(true);
    const job = analyzer.analyzeVideo(await insertSong());
    await runSlices();
    expect(decodePcm).not.toHaveBeenCalled();

    await resumeJob(job);

    expect(decodePcm).toHaveBeenCalledTimes(1);
  });

  test('defers the slices of a running analysis until resumed', async () => {
    jest.spyOn(fixture.services.fileStore, 'readFileRange').mockImplementation(async () => {
      analyzer.setSuspended(true);
      return new Uint8Array();
    });
    const job = analyzer.analyzeVideo(await insertSong());
    await runSlices();
    expect(await readAnalysis()).toBeNull();

    await resumeJob(job);

    expect((await readAnalysis()).tempo.bpm).toBe(150);
  });
});

describe('detectTempo', () => {
  test('detects the tempo of a range', async () => {
    const video = await insertVideoWithAudio(fixture, synthesizeTempoChange());

    const { estimate } = await finishJob(
      analyzer.detectTempo(video, { startMs: 16_000, endMs: 26_000 }),
    );

    expect(estimate).toEqual({ bpm: 126, firstBeatMs: matchTimeMs(16_100), isConfident: true });
  });

  test('finds no beat in a range after the end of the audio', async () => {
    const job = analyzer.detectTempo(await insertSong(), { startMs: 30_000, endMs: 40_000 });

    expect(await finishJob(job)).toEqual({ status: 'noBeat' });
  });

  test('refuses a video over 10 minutes', async () => {
    expect(await analyzer.detectTempo(await insertSong(TOO_LONG_VIDEO), null)).toEqual({
      status: 'tooLong',
    });
  });

  test('reuses the features of the last video', async () => {
    const video = await insertSong();
    await finishJob(analyzer.analyzeVideo(video));

    await finishJob(analyzer.detectTempo(video, null));

    expect(decodePcm).toHaveBeenCalledTimes(1);
  });
});

describe('alignBpm', () => {
  test.each([150, 75, 300])('aligns %s BPM to a 150 BPM song', async (bpm) => {
    expect(await finishJob(analyzer.alignBpm(await insertSong(), bpm, null))).toEqual(
      matchTimeMs(1000),
    );
  });

  test.each([20, 100, 151, 200, 225])('does not align %s BPM to a 150 BPM song', async (bpm) => {
    expect(await finishJob(analyzer.alignBpm(await insertSong(), bpm, null))).toBeNull();
  });

  test('aligns the true tempo of even triplets', async () => {
    const video = await insertVideoWithAudio(
      fixture,
      synthesizeSong({ hiHatOffsetsBeats: [0, 1 / 3, 2 / 3], durationMs: 30_000 }),
    );

    const firstBeatMs = await finishJob(analyzer.alignBpm(video, 150, null));

    expect(firstBeatMs % 400).toEqual(matchTimeMs(200));
  });

  test('aligns a slow song to its beat in a range that starts before an off-beat', async () => {
    const video = await insertVideoWithAudio(
      fixture,
      synthesizeSong({ bpm: 80, firstBeatMs: 1000 }),
    );

    const job = analyzer.alignBpm(video, 80, { startMs: 2000, endMs: 12_000 });

    expect(await finishJob(job)).toEqual(matchTimeMs(2500));
  });
});
