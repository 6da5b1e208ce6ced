import { createSoundPicker } from '../../../src/platform/pickers/createSoundPicker';

const DOCUMENT = { uri: 'file:///cache/1', name: 'no-extension', mimeType: 'audio/mp4' };
const documentPicker = { getDocumentAsync: async () => ({ canceled: false, assets: [DOCUMENT] }) };

function createPicker(library, musicLibrary) {
  return createSoundPicker(library, musicLibrary, async () => {});
}

function createMusicLibrary({ hasAccess = true, durationS = 200 }) {
  return {
    requestAccess: async () => hasAccess,
    pickTrack: async (maxDurationS) =>
      durationS > maxDurationS
        ? { status: 'tooLong' }
        : { status: 'picked', uri: 'file:///cache/2.m4a', title: 'Intro' },
  };
}

test('keeps the MIME type of a file without an extension', async () => {
  const picker = createPicker(documentPicker, null);

  expect(await picker.pickFromFiles()).toEqual({ status: 'picked', sound: DOCUMENT });
});

test('reports a file that the picker cannot copy as unreadable', async () => {
  const getDocumentAsync = () => Promise.reject(new Error('Failed to read the selected document'));

  expect(await createPicker({ getDocumentAsync }, null).pickFromFiles()).toEqual({
    status: 'unreadable',
  });
});

test('opens the file picker as the music library on Android', async () => {
  const picker = createPicker(documentPicker, null);

  expect(await picker.pickFromMusicLibrary()).toEqual({ status: 'picked', sound: DOCUMENT });
});

test('returns an exported iOS track', async () => {
  const picker = createPicker(documentPicker, createMusicLibrary({}));

  expect(await picker.pickFromMusicLibrary()).toEqual({
    status: 'picked',
    sound: { uri: 'file:///cache/2.m4a', name: 'Intro.m4a', mimeType: 'audio/mp4' },
  });
});

test.each([
  [{ hasAccess: false }, 'denied'],
  [{ durationS: 901 }, 'tooLong'],
])('reports an iOS library with %j as %s', async (options, expectedStatus) => {
  const picker = createPicker(documentPicker, createMusicLibrary(options));

  expect(await picker.pickFromMusicLibrary()).toEqual({ status: expectedStatus });
});
