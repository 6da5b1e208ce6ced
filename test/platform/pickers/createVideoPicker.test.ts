import { createVideoPicker } from '../../../src/platform/pickers/createVideoPicker';

const SELECTION = { canceled: false, assets: [{ uri: 'file:///a.mp4', width: 1920, height: 886 }] };

test('returns a selection that has no file name', async () => {
  const picker = createVideoPicker({ launchImageLibraryAsync: async () => SELECTION });

  expect(await picker.pickVideo()).toEqual({
    status: 'picked',
    video: { uri: 'file:///a.mp4', fileName: null, widthPx: 1920, heightPx: 886 },
  });
});

test('reports a dismissed picker as canceled', async () => {
  const picker = createVideoPicker({ launchImageLibraryAsync: async () => ({ canceled: true }) });

  expect(await picker.pickVideo()).toEqual({ status: 'canceled' });
});

test.each([
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'insufficientSpace'],
  ['The file couldn’t be saved because there isn’t enough space.', 'insufficientSpace'],
  ['User rejected permissions', 'denied'],
  ['java.lang.SecurityException: no access to content://media/1', 'denied'],
  ['Failed to extract metadata from video file', 'unreadable'],
  ['Failed to read picked video', 'unreadable'],
])('maps the failure "%s" to %s', async (message, expectedStatus) => {
  const picker = createVideoPicker({
    launchImageLibraryAsync: () => Promise.reject(new Error(message)),
  });

  expect(await picker.pickVideo()).toEqual({ status: expectedStatus });
});

test('recovers the selection of a destroyed Android activity', async () => {
  const picker = createVideoPicker({ getPendingResultAsync: async () => SELECTION });

  expect(await picker.getPendingResult()).toMatchObject({ video: { uri: 'file:///a.mp4' } });
});

test('returns null when no selection is pending', async () => {
  const picker = createVideoPicker({ getPendingResultAsync: async () => null });

  expect(await picker.getPendingResult()).toBeNull();
});
