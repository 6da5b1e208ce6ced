import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SPEED_TRAINER_SETTINGS } from '../../../../src/domain/practice/speedTrainer';
import { VIDEO_ID } from '../../../support/buildVideo';
import { advanceTime, createPlatformServices } from '../../../support/screens/renderApp';
import { openPlayer } from '../../../support/screens/renderPlayer';
import {
  closeModal,
  pressControl,
  runAccessibilityAction,
} from '../../../support/screens/userActions';
import {
  insertSection,
  insertTake,
  insertVideo,
  openTestStorage,
  readStoredVideo,
} from '../../../support/storageFixtures';
import { buildReferenceChart, buildTakePass, buildTapEvents } from '../../../support/takeBuilders';

const LOOP = { loopStartS: 10, loopEndS: 16, loopEnabled: true };
const TRAINER_VIDEO = {
  ...LOOP,
  speedTrainer: { ...DEFAULT_SPEED_TRAINER_SETTINGS, isEnabled: true },
};

let fixture;

beforeEach(async () => {
  fixture = await openTestStorage(createPlatformServices());
});

async function openSheet() {
  await openPlayer(fixture);
  await pressControl(/^Sections/);
}

test('explains what to do without a loop', async () => {
  await insertVideo(fixture);

  await openSheet();

  expect(screen.getByText('No sections yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save this loop' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Speed trainer' })).toBeDisabled();
});

test('saves the loop under a typed name', async () => {
  await insertVideo(fixture, LOOP);
  await openSheet();

  await pressControl('Save this loop');
  await fireEvent.changeText(screen.getByLabelText('Name'), '100% "jacks" 🎵');
  await closeModal(fixture.services, 'Save');

  expect(
    screen.getByRole('radio', { name: '100% "jacks" 🎵, 0:10–0:16 · not tried' }),
  ).toBeChecked();
});

describe('with a saved section', () => {
  beforeEach(async () => {
    await insertVideo(fixture);
    await insertSection(fixture);
  });

  test('loops the selected section from its start', async () => {
    await openSheet();

    await pressControl(/^Chorus/, 'radio');

    expect(await readStoredVideo(fixture.services)).toMatchObject(LOOP);
    expect(fixture.services.nativePlayers[0].seekTargetsMs.at(-1)).toBe(10_000);
  });

  test('shows its best full-combo speed', async () => {
    const chart = buildReferenceChart([11_000, 12_000], { startMs: 10_000, endMs: 16_000 });
    await fixture.storage.references.saveChart(VIDEO_ID, chart);
    await insertTake(fixture, {
      take: { loopStartS: 10, loopEndS: 16, speedPct: 70 },
      passes: [buildTakePass({ startMs: 10_000, endMs: 16_000, speedPct: 70 })],
      events: buildTapEvents([11_000, 12_000]),
    });

    await openSheet();

    expect(screen.getByText('0:10–0:16 · full combo at 70%')).toBeOnTheScreen();
  });

  test('renames it', async () => {
    await openSheet();

    await runAccessibilityAction(/^Chorus/, 'rename', 'radio');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Ending');
    await closeModal(fixture.services, 'Save');

    expect(screen.getByRole('radio', { name: /^Ending/ })).toBeOnTheScreen();
  });

  test('deletes it after confirmation', async () => {
    await openSheet();

    await runAccessibilityAction(/^Chorus/, 'delete', 'radio');
    await closeModal(fixture.services, 'Delete');

    expect(screen.getByText('No sections yet')).toBeOnTheScreen();
  });
});

test('stores the pre-roll', async () => {
  await insertVideo(fixture, LOOP);
  await openSheet();

  await pressControl('2 s', 'radio');

  expect(await readStoredVideo(fixture.services)).toMatchObject({ preRollS: 2 });
});

test('starts the speed trainer at its first step', async () => {
  await insertVideo(fixture, LOOP);
  await openSheet();

  await pressControl('Speed trainer', 'switch');

  expect(screen.getByLabelText('Speed steps from 60% to 100%, now at 60%')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '1 s' })).toBeChecked();
});

test('restarts the speed trainer for another section', async () => {
  await insertVideo(fixture, { ...TRAINER_VIDEO, loopStartS: 2, loopEndS: 5, speedPct: 90 });
  await insertSection(fixture);
  await openSheet();

  await pressControl(/^Chorus/, 'radio');

  expect(screen.getByLabelText('Speed steps from 60% to 100%, now at 60%')).toBeOnTheScreen();
});

describe('after a trainer pass of 2.5 s', () => {
  beforeEach(async () => {
    await insertVideo(fixture, { ...TRAINER_VIDEO, loopEndS: 11, speedPct: 80 });
    await openPlayer(fixture);
    await pressControl('Play');
    await advanceTime(fixture.services, 3000);
  });

  test('shows the progress toward the next step', () => {
    expect(screen.getByText('Pass done · 1 of 2')).toBeOnTheScreen();
  });

  test('hides the progress after 1 s', async () => {
    await advanceTime(fixture.services, 1000);

    expect(screen.queryByText(/^Pass done/)).toBeNull();
  });
});

test.each([
  ['Increase Start speed', { startSpeedPct: 65 }],
  ['Decrease Target speed', { targetSpeedPct: 95 }],
  ['Increase Passes per step', { passCountPerStep: 3 }],
])('stores the result of %s', async (buttonName, speedTrainer) => {
  await insertVideo(fixture, TRAINER_VIDEO);
  await openSheet();

  await pressControl(buttonName);

  expect(await readStoredVideo(fixture.services)).toMatchObject({ speedTrainer });
});

test.each([
  [5000, '5% faster after 2 passes'],
  [11_000, '5% faster after 2 full combos'],
])('with a reference note at %i ms, says "%s"', async (noteTimeMs, expectedText) => {
  await insertVideo(fixture, LOOP);
  await fixture.storage.references.saveChart(
    VIDEO_ID,
    buildReferenceChart([noteTimeMs], { endMs: 16_000 }),
  );

  await openSheet();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
