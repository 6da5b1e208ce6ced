import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { LANDSCAPE_SIZE, setWindowSize } from '../../support/screens/setWindowSize';
import { closeModal, incrementSlider, pressControl } from '../../support/screens/userActions';
import { EIGHTH_NOTES_MS, renderReview, STRIP_LABEL } from './renderReview';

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
    await closeModal(services, '8ths', 'radio');

    expect(screen.getByLabelText('Mean, late: +10 ms')).toBeOnTheScreen();
  });

  test('keeps the subdivision menu open through a rotation', async () => {
    await renderReview();
    await pressControl('Against the beat');

    await act(() => setWindowSize(LANDSCAPE_SIZE));

    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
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
    await closeModal(services, 'Rename');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Thumbs');
    await closeModal(services, 'Save');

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
