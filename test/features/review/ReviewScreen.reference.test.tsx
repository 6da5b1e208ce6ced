import { screen } from '@testing-library/react-native';

import { closeModal, incrementSlider, pressControl } from '../../support/screens/userActions';
import { EIGHTH_NOTES_MS, renderReview, STRIP_LABEL } from './renderReview';

function queryMarkers() {
  return screen.queryAllByTestId('reference-note-marker', { includeHiddenElements: true });
}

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

test('distinguishes the offsets of all passes from the judgement of the best', async () => {
  await renderReview({ notes: [1000, 1500], passTimesMs: [[1000], [970, 1510]] });

  expect(screen.getByText('Best: pass 2')).toBeOnTheScreen();
  expect(screen.getByText('All passes together')).toBeOnTheScreen();
});

test('explains a pass in which no tap matches a note', async () => {
  await renderReview({ notes: [1000, 1500], passTimesMs: [[970, 1510], [3000]] });

  await pressControl('Pass 2', 'radio');

  expect(screen.getByText(/^No tap was matched to a reference note/)).toBeOnTheScreen();
});

test('offers calibration for misses that are all late', async () => {
  await renderReview({ notes: [900, 1440] });

  await pressControl('Calibrate');

  expect(screen.getByRole('heading', { name: 'Calibrate timing' })).toBeOnTheScreen();
});

test('replaces existing notes after confirmation', async () => {
  const services = await renderReview({ notes: [1000, 1500, 2000] });

  await pressControl('Use as reference');
  await closeModal(services, 'Replace');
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
