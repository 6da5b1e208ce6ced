import { fireEvent, screen } from '@testing-library/react-native';

import { VIDEO_ID } from '../../support/buildVideo';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import {
  closeModal,
  pressControl,
  runAccessibilityAction,
} from '../../support/screens/userActions';
import {
  insertSection,
  insertTake,
  insertVideo,
  openTestStorage,
} from '../../support/storageFixtures';
import { buildReferenceChart, buildTakePass, buildTapEvents } from '../../support/takeBuilders';

const NOTES_MS = [11_000, 12_000];
const CHORUS_RANGE = { startMs: 10_000, endMs: 16_000 };

function buildChorusTake(offsetMs, { speedPct = 100, ...take } = {}) {
  return {
    take: { loopStartS: 10, loopEndS: 16, speedPct, ...take },
    passes: [buildTakePass({ ...CHORUS_RANGE, speedPct })],
    events: buildTapEvents(NOTES_MS.map((timeMs) => timeMs + offsetMs)),
  };
}

async function createTakesFixture(takes, chart) {
  const fixture = await openTestStorage(createPlatformServices());
  await insertVideo(fixture);
  await insertSection(fixture);
  for (const take of takes) {
    fixture.services.hostClock.advanceTime(1000);
    await insertTake(fixture, take);
  }
  if (chart) await fixture.storage.references.saveChart(VIDEO_ID, chart);
  return fixture;
}

async function renderTakes(takes, chart) {
  const { services } = await createTakesFixture(takes, chart);
  await renderApp(services, `/videos/${VIDEO_ID}/takes`);
  return services;
}

test('explains how to record when there is no take', async () => {
  await renderTakes([]);

  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
});

test('lists a slow take with its mean in both clocks', async () => {
  await renderTakes([buildChorusTake(-10, { speedPct: 50 })]);

  expect(
    screen.getByRole('button', {
      name: /^Take 1, 10 ms early, 20 ms early in real time, 2 taps, 0:10–0:16, 50%, Today/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Timing of 2 taps: 2 early, 0 on time, 0 late')).toBeOnTheScreen();
});

test('hides the offsets of a take without a BPM', async () => {
  await renderTakes([buildChorusTake(10, { bpm: null })]);

  expect(screen.getByText('No BPM')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Timing of/)).toBeNull();
});

test('qualifies the mean of taps that do not follow the BPM', async () => {
  await renderTakes([
    { events: buildTapEvents(Array.from({ length: 40 }, (_, index) => index * 193)) },
  ]);

  expect(screen.getByText('These taps don’t follow 120 BPM')).toBeOnTheScreen();
});

test('charts the real-time mean absolute offset', async () => {
  await renderTakes([buildChorusTake(43), buildChorusTake(-10, { speedPct: 50 })]);

  expect(
    screen.getByRole('img', {
      name: 'Mean absolute offset, real time: 20 ms, down from 43 ms in 2 takes',
    }),
  ).toBeOnTheScreen();
});

test('filters by section', async () => {
  await renderTakes([buildChorusTake(10), {}]);

  await pressControl('Chorus', 'radio');

  expect(screen.getByText('Take 1')).toBeOnTheScreen();
  expect(screen.queryByText('Take 2')).toBeNull();
});

test('shows the best full-combo speed of a section', async () => {
  await renderTakes(
    [buildChorusTake(10, { speedPct: 75 }), buildChorusTake(90)],
    buildReferenceChart(NOTES_MS, CHORUS_RANGE),
  );

  await pressControl('Chorus', 'radio');

  expect(screen.getByText('Best full combo at 75%')).toBeOnTheScreen();
});

test('marks the source of the reference notes', async () => {
  await renderTakes(
    [buildChorusTake(0, { id: 'source' })],
    buildReferenceChart(NOTES_MS, { ...CHORUS_RANGE, sourceTakeId: 'source' }),
  );

  expect(screen.getByRole('button', { name: /^Take 1, Reference/ })).toBeOnTheScreen();
});

test('opens the review of a take', async () => {
  await renderTakes([buildChorusTake(10)]);

  await pressControl(/^Take 1/);

  expect(screen.getByLabelText('Mean, late: +10 ms')).toBeOnTheScreen();
});

test('replays the take that is opened', async () => {
  const services = await renderTakes([buildChorusTake(10)]);

  await pressControl(/^Take 1/);

  expect(services.nativePlayers[0]).toMatchObject({ isPlaying: true, seekTargetsMs: [10_000] });
});

test('renames a take', async () => {
  await renderTakes([{}]);

  await runAccessibilityAction(/^Take 1/, 'rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'It’s 100% / 🎵');
  await pressControl('Save');

  expect(screen.getByText('It’s 100% / 🎵', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('deletes a take after confirmation', async () => {
  const services = await renderTakes([{}]);

  await runAccessibilityAction(/^Take 1/, 'delete');
  await closeModal(services, 'Delete');

  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
});

test('loads again after a failed read', async () => {
  const { services } = await createTakesFixture([{}]);
  services.failures.failOnce(/from "loop_sections"/);
  await renderApp(services, `/videos/${VIDEO_ID}/takes`);

  await pressControl('Try again');

  expect(screen.getByText('Take 1')).toBeOnTheScreen();
});
