import { readFileSync } from 'node:fs';

import { createFakeServices } from '../fakes/createFakeServices';
import { buildVideoFile } from '../fakes/FakeFile';
import { openTestStorage } from '../support/storageFixtures';

const LATENCY_PROFILE = { inputLatencyMs: 40, outputLatencyMs: 168 };

async function createVersion1Services() {
  const services = createFakeServices();
  const connection = await services.openDatabase();
  await connection.executeScript(readFileSync('test/storage/fixtures/version1.sql', 'utf8'));
  services.fileStore.addFile('videos/video-1.mp4', buildVideoFile());
  services.fileStore.addFile('videos/deleted.mp4', buildVideoFile());
  return services;
}

describe('a version 1 database', () => {
  let services;
  let storage;

  beforeAll(async () => {
    ({ services, storage } = await openTestStorage(await createVersion1Services()));
  });

  test('keeps its video', async () => {
    expect(await storage.videos.listVideos()).toMatchObject([
      {
        id: 'video-1',
        title: `譜面 "Don't" 100% 🎵`,
        fileUri: 'videos/video-1.mp4',
        thumbUri: 'thumbnails/video-1.jpg',
        durationMs: 60_000,
        widthPx: 1920,
        heightPx: 1080,
        importedAt: 1_798_804_800_000,
        lastOpenedAt: 1_799_409_700_000,
        bpm: 195.5,
        firstBeatMs: 250,
        gridSource: 'user',
        isGridAligned: true,
        subdivision: 4,
        loopStartS: 10,
        loopEndS: 12,
        loopEnabled: true,
        preRollS: 1,
        speedPct: 70,
        mirrored: true,
        isMetronomeEnabled: true,
        speedTrainer: {
          isEnabled: true,
          startSpeedPct: 50,
          targetSpeedPct: 110,
          passCountPerStep: 3,
        },
        takeCount: 1,
      },
    ]);
  });

  test('keeps its take', async () => {
    expect(await storage.takes.listTakes('video-1')).toMatchObject([
      {
        id: 'take-1',
        name: 'Slow run',
        createdAt: 1_799_409_600_000,
        startMs: 9000,
        endMs: 12_000,
        loopStartS: 10,
        loopEndS: 12,
        speedPct: 50,
        mirrored: true,
        bpm: 120,
        firstBeatMs: 250,
        subdivision: 2,
        audioRoute: 'bluetooth',
        latencyProfile: LATENCY_PROFILE,
        eventCount: 2,
        summary: {
          meanOffsetVideoMs: 10,
          meanOffsetRealMs: 20,
          meanAbsoluteOffsetRealMs: 20,
          bestFullComboSpeedPct: 50,
        },
      },
    ]);
  });

  test('keeps the recording of its take', async () => {
    expect(await storage.takes.getTakeDetail('take-1')).toMatchObject({
      passes: [{ passIndex: 0, startMs: 9000, endMs: 12_000, speedPct: 50 }],
      events: [
        { type: 'tap', videoTimeMs: 9100, flickAngleDeg: null, hasValidTiming: false },
        { type: 'flick', videoTimeMs: 11_030, durationMs: 60, x: 0.75, y: 0.8, flickAngleDeg: 90 },
      ],
    });
  });

  test('keeps its section', async () => {
    expect(await storage.sections.listSections('video-1')).toMatchObject([
      {
        name: 'Chorus',
        loopStartS: 10,
        loopEndS: 16,
        bpm: 180,
        firstBeatMs: 10_040,
        gridSource: 'detected',
        isGridAligned: true,
      },
    ]);
  });

  test('keeps its reference notes', async () => {
    expect(await storage.references.getChart('video-1')).toMatchObject({
      ranges: [{ startMs: 10_000, endMs: 12_000, sourceTakeId: 'take-1', sourcePassIndex: 1 }],
      notes: [
        { type: 'flick', videoTimeMs: 11_000, durationMs: 60, x: 0.25, y: 0.8, isSnapped: true },
      ],
    });
  });

  test('keeps its audio analysis', async () => {
    expect(await storage.audioAnalyses.getAnalysis('video-1')).toMatchObject({
      tempo: { bpm: 195.5, firstBeatMs: 250, isConfident: true },
      waveform: Uint8Array.of(0, 128, 255),
    });
  });

  test('keeps its custom sound', async () => {
    expect(await storage.customSounds.listSounds()).toMatchObject([
      { id: 'sound-1', name: 'Cowbell', fileUri: 'sounds/sound-1.wav', durationMs: 200 },
    ]);
  });

  test('keeps its preferences', async () => {
    expect(await storage.preferences.getPreferences()).toMatchObject({
      settings: {
        videoVolume: 35,
        metronomeVolume: 90,
        theme: 'pink',
        defaultBpm: 174,
        adConsent: 'nonPersonalized',
        librarySortOrder: 'title',
        audioRoute: 'bluetooth',
        shouldMuteDelayedPadSounds: true,
        hasOfferedCalibration: true,
        hitWindowRealMs: 40,
      },
      noteStyles: {
        flick: {
          soundRef: 'sound-1',
          volume: 55,
          color: '#FFD84D',
          shape: 'square',
          sizePt: 80,
          animMs: 400,
        },
      },
      latencyProfiles: { speaker: null, bluetooth: LATENCY_PROFILE },
    });
  });

  test('has its pending deletion completed', () => {
    expect(services.fileStore.listDocumentPaths()).toEqual(['videos/video-1.mp4']);
  });
});
