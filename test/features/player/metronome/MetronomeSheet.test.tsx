import { fireEvent, screen } from '@testing-library/react-native';

import { synthesizeSong } from '../../../../scripts/tempo/synthesizeSong';
import {
  insertVideoWithAudio,
  matchTimeMs,
  synthesizeTempoChange,
} from '../../../support/audioFixtures';
import { VIDEO_ID } from '../../../support/buildVideo';
import {
  advanceTime,
  createPlatformServices,
  flushUpdates,
} from '../../../support/screens/renderApp';
import { openPlayer } from '../../../support/screens/renderPlayer';
import { pressControl } from '../../../support/screens/userActions';
import {
  insertSection,
  insertTake,
  insertVideo,
  openTestStorage,
} from '../../../support/storageFixtures';

const SONG_SAMPLES = synthesizeSong({ bpm: 150, firstBeatMs: 1000, durationMs: 8000 });
const TEMPO_CHANGE_SAMPLES = synthesizeTempoChange();
const DETECTED_TEMPO = { bpm: 140, firstBeatMs: 500, gridSource: 'detected', isGridAligned: true };
const TYPED_TEMPO = { bpm: 99, gridSource: 'user' };
const SECTION_LOOP = { loopStartS: 16, loopEndS: 26 };

let fixture;

beforeEach(async () => {
  fixture = await openTestStorage(createPlatformServices());
});

function finishAnalysis() {
  return advanceTime(fixture.services, 700);
}

async function openSheet() {
  await openPlayer(fixture);
  await finishAnalysis();
  await pressControl(/^Set BPM/);
}

async function typeBpm(text) {
  await pressControl(/^Type BPM/);
  await fireEvent.changeText(screen.getByLabelText('BPM'), text);
  await pressControl('Save');
  await finishAnalysis();
}

async function tapTempoAfter(intervalMs) {
  fixture.services.hostClock.advanceTime(intervalMs);
  await pressControl('Tap tempo');
}

async function readStoredData() {
  const { storage } = await openTestStorage(fixture.services);
  return {
    video: await storage.videos.getVideo(VIDEO_ID),
    sections: await storage.sections.listSections(VIDEO_ID),
    takes: await storage.takes.listTakes(VIDEO_ID),
  };
}

describe('detection', () => {
  test('shows the detected tempo of a new video', async () => {
    await insertVideoWithAudio(fixture, SONG_SAMPLES);

    await openSheet();

    expect(screen.getByRole('button', { name: 'Type BPM, 150 BPM' })).toBeOnTheScreen();
    expect(screen.getByText('BPM, lined up with the song')).toBeOnTheScreen();
  });

  test.each([
    ['without audio', {}, /^No beat found/],
    ['over the limit', { durationMs: 660_000 }, /10 minutes or less/],
  ])('explains the result of Detect for a video %s', async (_, video, expectedMessage) => {
    await insertVideo(fixture, { ...TYPED_TEMPO, ...video });
    await openSheet();

    await pressControl('Detect');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows that Detect is running', async () => {
    await insertVideoWithAudio(fixture, SONG_SAMPLES);
    await openSheet();

    await pressControl('Detect');

    expect(screen.getByText('Finding the beat…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Detect' })).toBeDisabled();
  });

  test.each([
    ['Use it', 150],
    ['Keep mine', 99],
  ])('"%s" after detecting over a typed BPM stores %s BPM', async (buttonName, expectedBpm) => {
    await insertVideoWithAudio(fixture, SONG_SAMPLES, TYPED_TEMPO);
    await openSheet();
    await pressControl('Detect');
    await finishAnalysis();

    await pressControl(buttonName);

    expect((await readStoredData()).video.bpm).toBe(expectedBpm);
  });

  test.each([
    [
      'Keep',
      { bpm: 150, firstBeatMs: matchTimeMs(1200), isGridAligned: true, isMetronomeEnabled: true },
    ],
    ['Undo', { bpm: null, firstBeatMs: 0, isGridAligned: false, isMetronomeEnabled: false }],
  ])('"%s" ends the audition of a shifted unsure estimate', async (buttonName, expectedVideo) => {
    await insertVideoWithAudio(fixture, TEMPO_CHANGE_SAMPLES);
    await openSheet();
    await pressControl('Try it with clicks');
    await pressControl('Shift half a beat');

    await pressControl(buttonName);

    expect((await readStoredData()).video).toMatchObject(expectedVideo);
  });
});

describe('manual controls', () => {
  test.each([
    ['150', 'BPM, lined up with the song'],
    ['195,5', 'BPM, not lined up with the song'],
    ['301', 'Enter a BPM from 20 to 300.'],
  ])('typing %s for a 150 BPM song shows "%s"', async (text, expectedMessage) => {
    await insertVideoWithAudio(fixture, SONG_SAMPLES, TYPED_TEMPO);
    await openSheet();

    await typeBpm(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('stores a typed decimal BPM', async () => {
    await insertVideo(fixture);
    await openSheet();

    await typeBpm('195,5');

    expect((await readStoredData()).video.bpm).toBe(195.5);
  });

  test.each([
    ['Increase BPM', 'button', { bpm: 141 }],
    ['Decrease BPM', 'button', { bpm: 139 }],
    ['Double BPM', 'button', { bpm: 280 }],
    ['Halve BPM', 'button', { bpm: 70 }],
    ['Increase First beat', 'button', { firstBeatMs: 501 }],
    ['Set first beat here', 'button', { firstBeatMs: 16_000 }],
    ['Reset first beat', 'button', { firstBeatMs: 0 }],
    ['16ths', 'radio', { subdivision: 4 }],
  ])('the "%s" %s stores %j', async (name, role, expectedVideo) => {
    await insertVideo(fixture, { ...DETECTED_TEMPO, ...SECTION_LOOP, loopEnabled: true });
    await openSheet();

    await pressControl(name, role);

    expect((await readStoredData()).video).toMatchObject(expectedVideo);
  });

  test('disables doubling past 300 BPM', async () => {
    await insertVideo(fixture, { bpm: 151 });

    await openSheet();

    expect(screen.getByRole('button', { name: 'Double BPM' })).toBeDisabled();
  });

  test('sets the BPM from four taps', async () => {
    await insertVideo(fixture);
    await openSheet();

    await tapTempoAfter(0);
    await tapTempoAfter(375);
    await tapTempoAfter(375);
    await tapTempoAfter(375);

    expect(screen.getByRole('button', { name: 'Type BPM, 160 BPM' })).toBeOnTheScreen();
  });

  test('switches the metronome on at the default BPM', async () => {
    await insertVideo(fixture);
    await openSheet();
    const [, sheetToggle] = screen.getAllByRole('switch', { name: 'Metronome' });

    await fireEvent.press(sheetToggle);
    await flushUpdates();

    expect((await readStoredData()).video).toMatchObject({ isMetronomeEnabled: true, bpm: 120 });
  });
});

describe('sections', () => {
  test.each([
    ['gives the selected section a grid detected on its range', null, 126],
    ['removes the own grid of the selected section', 126, null],
  ])('%s', async (_, sectionBpm, expectedBpm) => {
    await insertVideoWithAudio(fixture, TEMPO_CHANGE_SAMPLES, {
      ...DETECTED_TEMPO,
      ...SECTION_LOOP,
    });
    await insertSection(fixture, { ...SECTION_LOOP, bpm: sectionBpm });
    await openSheet();

    await pressControl('Own tempo for Chorus', 'switch');
    await finishAnalysis();

    expect(await readStoredData()).toMatchObject({
      video: { bpm: 140 },
      sections: [{ bpm: expectedBpm }],
    });
  });

  test.each([
    ['video', false, { outdated: 140, withoutBpm: 140, inSection: 120 }],
    ['section', true, { outdated: 120, withoutBpm: null, inSection: 126 }],
  ])('applies the grid of the %s only to its own takes', async (_, loopEnabled, expectedBpms) => {
    await insertVideo(fixture, { ...DETECTED_TEMPO, ...SECTION_LOOP, loopEnabled });
    await insertSection(fixture, { ...SECTION_LOOP, bpm: 126 });
    await insertTake(fixture, { take: { id: 'outdated', bpm: 120 } });
    await insertTake(fixture, { take: { id: 'withoutBpm', bpm: null } });
    await insertTake(fixture, { take: { id: 'inSection', bpm: 120, ...SECTION_LOOP } });
    await openSheet();

    await pressControl('Apply to earlier takes');

    const { takes } = await readStoredData();
    expect(Object.fromEntries(takes.map(({ id, bpm }) => [id, bpm]))).toEqual(expectedBpms);
    expect(screen.getByText('Measured with these settings')).toBeOnTheScreen();
  });
});
