import { GridEditor } from '../../../../src/features/player/metronome/GridEditor';
import { createPracticeStore } from '../../../../src/state/practiceStore';
import { VIDEO_ID } from '../../../support/buildVideo';
import { openStorageWithVideo } from '../../../support/storageFixtures';

const ANALYSIS_DURATION_MS = 1000;
const ESTIMATE = { bpm: 150, firstBeatMs: 1000, isConfident: true };
const DETECTED_TEMPO = { bpm: 140, firstBeatMs: 500, gridSource: 'detected', isGridAligned: true };
const USER_TEMPO = { ...DETECTED_TEMPO, gridSource: 'user' };

async function createFixture(video = {}) {
  const { services, storage } = await openStorageWithVideo(video);
  const { hostClock } = services;
  const onError = jest.fn();
  const practiceStore = await createPracticeStore(storage, VIDEO_ID, onError);
  const resolveLater = (result) =>
    new Promise((resolve) => hostClock.startTimer(ANALYSIS_DURATION_MS, () => resolve(result)));
  const audioAnalyzer = {
    detectTempo: jest.fn(() => resolveLater({ status: 'detected', estimate: ESTIMATE })),
    alignBpm: jest.fn((_, bpm) => resolveLater(bpm === 150 ? 1000 : null)),
  };
  return {
    audioAnalyzer,
    onError,
    editor: new GridEditor({ practiceStore, audioAnalyzer, hostClock, onError }),
    getVideo: () => practiceStore.getState().video,
    advanceTime: (durationMs) => hostClock.advanceTimeAsync(durationMs),
  };
}

test.each([
  ['aligns a BPM that fits', DETECTED_TEMPO, 150, { firstBeatMs: 1000, isGridAligned: true }],
  [
    'keeps the first beat for a BPM that does not fit',
    DETECTED_TEMPO,
    160,
    { firstBeatMs: 500, isGridAligned: false },
  ],
  ['keeps a doubled BPM aligned', DETECTED_TEMPO, 280, { firstBeatMs: 500, isGridAligned: true }],
  [
    'keeps a first beat that the user placed',
    USER_TEMPO,
    150,
    { firstBeatMs: 500, isGridAligned: true },
  ],
])('setBpm %s', async (_, tempo, bpm, expectedTempo) => {
  const { editor, getVideo, advanceTime } = await createFixture(tempo);

  editor.setBpm(bpm);
  await advanceTime(2000);

  expect(getVideo()).toMatchObject({ ...expectedTempo, bpm });
});

test('aligns only the last BPM of a burst of steps', async () => {
  const { editor, audioAnalyzer, advanceTime } = await createFixture();

  editor.setBpm(149);
  await advanceTime(100);
  editor.setBpm(150);
  await advanceTime(2000);

  expect(audioAnalyzer.alignBpm.mock.calls).toEqual([[expect.anything(), 150, null]]);
});

test('drops an alignment that finishes after the user placed the first beat', async () => {
  const { editor, getVideo, advanceTime } = await createFixture();
  editor.setBpm(150);
  await advanceTime(1000);

  editor.setFirstBeat(777.4);
  await advanceTime(1000);

  expect(getVideo().firstBeatMs).toBe(777);
});

test('drops a detection that finishes after the user set a BPM', async () => {
  const { editor, getVideo, advanceTime } = await createFixture();
  editor.detectTempo();

  editor.setBpm(99);
  await advanceTime(2000);

  expect(getVideo().bpm).toBe(99);
});

test('applies a confident detection after a reset of the first beat', async () => {
  const { editor, getVideo, advanceTime } = await createFixture({ ...USER_TEMPO, bpm: 150 });
  editor.resetFirstBeat();

  editor.detectTempo();
  await advanceTime(1000);

  expect(getVideo().firstBeatMs).toBe(1000);
});

test.each([
  ['BPM', { ...USER_TEMPO, isGridAligned: false }],
  ['aligned BPM', { ...DETECTED_TEMPO, bpm: 75 }],
  ['first beat', { ...USER_TEMPO, bpm: 150 }],
])('only offers a detection that would replace the %s of the user', async (_, tempo) => {
  const { editor, getVideo, advanceTime } = await createFixture(tempo);

  editor.detectTempo();
  await advanceTime(1000);

  expect(getVideo()).toMatchObject(tempo);
  expect(editor.store.getState().activity).toEqual({ status: 'offering', estimate: ESTIMATE });
});

test('returns to the estimate after a second half-beat shift', async () => {
  const { editor, getVideo } = await createFixture();
  editor.startAudition(ESTIMATE);

  editor.shiftHalfBeat();
  editor.shiftHalfBeat();

  expect(getVideo().firstBeatMs).toBe(1000);
});

test('restores the previous grid when an audition is rejected', async () => {
  const { editor, getVideo } = await createFixture(USER_TEMPO);
  editor.startAudition(ESTIMATE);
  editor.shiftHalfBeat();

  editor.rejectAudition();

  expect(getVideo()).toMatchObject(USER_TEMPO);
});

test('reports a failed detection', async () => {
  const { editor, audioAnalyzer, onError, advanceTime } = await createFixture();
  audioAnalyzer.detectTempo.mockRejectedValue(new Error('read failed'));

  editor.detectTempo();
  await advanceTime(0);

  expect(onError).toHaveBeenCalledWith(new Error('read failed'));
  expect(editor.store.getState().activity).toEqual({ status: 'idle' });
});
