import { act, fireEvent, screen } from '@testing-library/react-native';

import { VIDEO_ID } from '../../support/buildVideo';
import { finishModalDismissal } from '../../support/screens/finishModalDismissal';
import { incrementSlider } from '../../support/screens/incrementSlider';
import { pressControl } from '../../support/screens/pressControl';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { LANDSCAPE_SIZE, PORTRAIT_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import { insertTake, insertVideo, openTestStorage } from '../../support/storageFixtures';
import { buildReferenceChart, buildTakePass, buildTapEvents } from '../../support/takeBuilders';

const STRIP_LABEL = /^Timing of/;
const EIGHTH_NOTES_MS = Array.from({ length: 38 }, (_, index) => 250 + index * 250);

/** `passTimesMs` lists the tap times of each pass. */
async function renderReview({
  passTimesMs = [[970, 1510]],
  take,
  video,
  notes,
  isFileMissing,
} = {}) {
  const fixture = await openTestStorage(createPlatformServices());
  const { services, storage } = fixture;
  const { fileUri } = await insertVideo(fixture, video);
  await insertTake(fixture, {
    take: { id: 'take-1', ...take },
    passes: passTimesMs.map((_, passIndex) =>
      buildTakePass({ passIndex, speedPct: take?.speedPct ?? 100 }),
    ),
    events: passTimesMs.flatMap((timesMs, passIndex) => buildTapEvents(timesMs, { passIndex })),
  });
  if (notes) await storage.references.saveChart(VIDEO_ID, buildReferenceChart(notes));
  if (isFileMissing) await services.fileStore.deleteFile(services.fileStore.getUri(fileUri));
  await renderApp(services, '/takes/take-1');
  return services;
}

function queryMarkers() {
  return screen.queryAllByTestId('reference-note-marker', { includeHiddenElements: true });
}

beforeEach(() => setWindowSize(PORTRAIT_SIZE));

describe('against the grid', () => {
  test('shows the offset figures without a judgement', async () => {
    await renderReview({ take: { speedPct: 50 } });

    expect(screen.getByLabelText('Mean, early: −10 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean absolute: 20 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spread: ±20 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Right: 10 ms early')).toBeOnTheScreen();
    expect(screen.getByText('Played at 50%: 20 ms early in real time')).toBeOnTheScreen();
    expect(screen.queryByText('Notes hit')).toBeNull();
  });

  test('filters by pass', async () => {
    await renderReview({ passTimesMs: [[970], [1012]] });

    await pressControl('Pass 2', 'radio');

    expect(screen.getByLabelText('Mean, late: +12 ms')).toBeOnTheScreen();
  });

  test('measures against a chosen subdivision', async () => {
    const services = await renderReview({ passTimesMs: [[1260]] });

    await pressControl('Against the beat');
    await pressControl('8ths', 'radio');
    await finishModalDismissal(services);

    expect(screen.getByLabelText('Mean, late: +10 ms')).toBeOnTheScreen();
  });

  test('keeps the subdivision menu open through a rotation', async () => {
    await renderReview();
    await pressControl('Against the beat');

    await act(() => setWindowSize(LANDSCAPE_SIZE));

    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });

  test('reports taps that do not follow the BPM', async () => {
    await renderReview({ passTimesMs: [Array.from({ length: 40 }, (_, index) => index * 193)] });

    expect(screen.getByText('Your taps don’t follow 120 BPM')).toBeOnTheScreen();
  });

  test('hides offsets without a BPM', async () => {
    await renderReview({ take: { bpm: null } });

    expect(screen.getByText('This take has no BPM')).toBeOnTheScreen();
    expect(screen.queryByLabelText(STRIP_LABEL)).toBeNull();
  });

  test('applies the grid of the video to a take without a BPM', async () => {
    await renderReview({ take: { bpm: null }, video: { bpm: 120 } });

    await pressControl('Use the video’s 120 BPM');

    expect(screen.getByLabelText('Mean, early: −10 ms')).toBeOnTheScreen();
  });

  test('opens the Player with a loop around a rushed range', async () => {
    await renderReview({
      passTimesMs: [
        EIGHTH_NOTES_MS.map((timeMs) => (timeMs >= 4000 && timeMs < 6000 ? timeMs - 25 : timeMs)),
      ],
    });

    await pressControl('Loop it, 0:04–0:06');

    expect(screen.getByRole('switch', { name: 'Loop' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Set A' })).toHaveAccessibilityValue({
      text: '0:04',
    });
  });
});

describe('against reference notes', () => {
  test('does not judge a take against its own notes', async () => {
    await renderReview({ passTimesMs: [[970, 1510], []] });

    await pressControl('Use as reference');

    expect(screen.getByRole('heading', { name: 'This take is the reference' })).toBeOnTheScreen();
    expect(screen.queryByText('Notes hit')).toBeNull();
  });

  test('stops offering the pass that is the reference', async () => {
    await renderReview();

    await pressControl('Use as reference');

    expect(screen.queryByRole('button', { name: 'Use as reference' })).toBeNull();
  });

  test('judges the other passes of the reference take', async () => {
    await renderReview({ passTimesMs: [[1000], [970, 1510]] });

    await pressControl('Use as reference');

    expect(screen.getByRole('radio', { name: 'Pass 2, reference' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes hit: 1 / 2')).toBeOnTheScreen();
  });

  test('offers calibration for misses that are all late', async () => {
    await renderReview({ notes: [900, 1440] });

    await pressControl('Calibrate');

    expect(screen.getByRole('heading', { name: 'Calibrate timing' })).toBeOnTheScreen();
  });

  test('replaces existing notes after confirmation', async () => {
    const services = await renderReview({ notes: [1000, 1500, 2000] });

    await pressControl('Use as reference');
    await pressControl('Replace');
    await finishModalDismissal(services);
    await pressControl('Check notes');

    expect(screen.getByText('Note 1 of 2')).toBeOnTheScreen();
  });

  test('grades again when the strictness changes', async () => {
    await renderReview({ notes: [1020, 1500] });

    await pressControl('40 ms', 'radio');

    expect(screen.getByText('1 note from a full combo')).toBeOnTheScreen();
  });

  test('names the note that is missed repeatedly', async () => {
    await renderReview({
      notes: EIGHTH_NOTES_MS,
      passTimesMs: [EIGHTH_NOTES_MS.slice(1), EIGHTH_NOTES_MS, EIGHTH_NOTES_MS.slice(1)],
    });

    expect(screen.getByText('The right tap at 0:00.25')).toBeOnTheScreen();
    expect(screen.getByText('Missed in 2 of 3 passes')).toBeOnTheScreen();
  });

  test('mirrors the overlay with the video', async () => {
    await renderReview({ notes: [{ videoTimeMs: 1000, x: 0.4 }] });
    await incrementSlider(STRIP_LABEL);

    await pressControl('Mirror', 'switch');

    expect(queryMarkers()[0]).toHaveStyle({ left: '60%' });
  });

  test('hides the overlay on request', async () => {
    await renderReview({ notes: [1000] });
    await incrementSlider(STRIP_LABEL);

    await pressControl('Show notes', 'switch');

    expect(queryMarkers()).toEqual([]);
  });
});

describe('replay', () => {
  test('plays at a speed stepped from that of the take', async () => {
    const services = await renderReview({ take: { speedPct: 50 } });

    await pressControl('Increase Speed');
    await pressControl('Play');

    expect(services.nativePlayers[0]).toMatchObject({ isPlaying: true, playbackRate: 0.55 });
  });

  test('seeks to the dot that a screen reader selects', async () => {
    const services = await renderReview();

    await incrementSlider(STRIP_LABEL);

    expect(screen.getByLabelText(STRIP_LABEL)).toHaveAccessibilityValue({
      text: '30 ms early at 0:00.97',
    });
    expect(services.nativePlayers[0].seekTargetsMs.at(-1)).toBe(970);
  });

  test('continues through a rotation', async () => {
    const services = await renderReview();
    await pressControl('Play');

    await act(() => setWindowSize(LANDSCAPE_SIZE));

    expect(services.nativePlayers.map((player) => player.isPlaying)).toEqual([true]);
  });

  test('keeps the selected dot through a rotation', async () => {
    await renderReview();
    await incrementSlider(STRIP_LABEL);

    await act(() => setWindowSize(LANDSCAPE_SIZE));

    expect(screen.getByText('30 ms early at 0:00.97')).toBeOnTheScreen();
  });

  test('keeps its position through a rename', async () => {
    const services = await renderReview();
    await incrementSlider(STRIP_LABEL);

    await pressControl('Take options');
    await pressControl('Rename');
    await finishModalDismissal(services);
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Thumbs');
    await pressControl('Save');
    await finishModalDismissal(services);

    expect(screen.getByRole('heading', { name: 'Thumbs' })).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:00.97');
  });

  test('keeps the figures when the video file is missing', async () => {
    await renderReview({ isFileMissing: true });

    expect(screen.getByText(/The video file is missing/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean absolute: 20 ms')).toBeOnTheScreen();
  });
});

test('explains a take that does not exist', async () => {
  await renderApp(createPlatformServices(), '/takes/unknown');

  expect(screen.getByText('This take was deleted')).toBeOnTheScreen();
});
