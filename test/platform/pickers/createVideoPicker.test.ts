import { createVideoPicker } from '../../../src/platform/pickers/createVideoPicker';
import { waitForPickerDismissal } from '../../../src/platform/pickers/waitForPickerDismissal';
import { FakeHostClock } from '../../fakes/FakeHostClock';

const SELECTION = { canceled: false, assets: [{ uri: 'file:///a.mp4', width: 1920, height: 886 }] };

function createPicker(library, platform = 'android', hostClock = new FakeHostClock()) {
  return createVideoPicker(library, () => waitForPickerDismissal(hostClock, platform));
}

test.each([
  ['ios', 500],
  ['android', 0],
])('resolves on %s %d ms after the selection', async (platform, expectedDelayMs) => {
  const hostClock = new FakeHostClock();
  const picker = createPicker(
    { launchImageLibraryAsync: async () => SELECTION },
    platform,
    hostClock,
  );

  const resolutionTimeMs = picker.pickVideo().then(() => hostClock.getHostTimeMs());
  await hostClock.advanceTimeAsync(1000);

  expect(await resolutionTimeMs).toBe(expectedDelayMs);
});

test('returns a selection that has no file name', async () => {
  const picker = createPicker({ launchImageLibraryAsync: async () => SELECTION });

  expect(await picker.pickVideo()).toEqual({
    status: 'picked',
    video: { uri: 'file:///a.mp4', fileName: null, widthPx: 1920, heightPx: 886 },
  });
});

test('reports a dismissed picker as canceled', async () => {
  const picker = createPicker({ launchImageLibraryAsync: async () => ({ canceled: true }) });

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
  const picker = createPicker({
    launchImageLibraryAsync: () => Promise.reject(new Error(message)),
  });

  expect(await picker.pickVideo()).toEqual({ status: expectedStatus });
});

test('recovers the selection of a destroyed Android activity', async () => {
  const picker = createPicker({ getPendingResultAsync: async () => SELECTION });

  expect(await picker.getPendingResult()).toMatchObject({ video: { uri: 'file:///a.mp4' } });
});

test('returns null when no selection is pending', async () => {
  const picker = createPicker({ getPendingResultAsync: async () => null });

  expect(await picker.getPendingResult()).toBeNull();
});
