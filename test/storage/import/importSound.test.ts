import { importSound } from '../../../src/storage/import/importSound';
import { buildSoundFile } from '../../fakes/FakeFile';
import { openTestStorage } from '../../support/storageFixtures';

function buildConstantSoundFile(durationS, sampleValue) {
  const samples = new Float32Array(durationS * 10).fill(sampleValue);
  return { sizeBytes: samples.byteLength, audioTrack: { sampleRateHz: 10, channels: [samples] } };
}

async function importFile(file, name = 'Cowbell.wav', mimeType = null) {
  const { services, storage } = await openTestStorage();
  const decodePcm = jest.spyOn(services.audioDevice, 'decodePcm');
  const pickedSound = services.soundPicker.createPickedSound(name, file, mimeType);
  const result = await importSound(services, storage, pickedSound);
  return {
    result,
    decodedUris: decodePcm.mock.calls.map(([uri]) => uri),
    sounds: await storage.customSounds.listSounds(),
    paths: [...services.fileStore.listDocumentPaths(), ...services.fileStore.listCachePaths()],
  };
}

test('stores a short sound whole, as one WAV file', async () => {
  expect(await importFile(buildSoundFile(200), 'TONE.WAV')).toMatchObject({
    result: { status: 'imported', isShortened: false },
    sounds: [{ name: 'TONE', fileUri: 'sounds/id-1.wav', durationMs: 200 }],
    paths: ['sounds/id-1.wav'],
  });
});

test('reports that a long sound was shortened to 3 s', async () => {
  const { result } = await importFile(buildSoundFile(5000));

  expect(result).toMatchObject({ isShortened: true, sound: { durationMs: 3000 } });
});

test('decodes a file without an extension under the extension of its MIME type', async () => {
  const { decodedUris } = await importFile(buildSoundFile(), 'no-extension', 'audio/mp4');

  expect(decodedUris).toEqual([expect.stringMatching(/\.m4a$/)]);
});

test.each([
  { durationS: 450, sampleRateHz: 48_000 },
  { durationS: 451, sampleRateHz: 24_000 },
])('decodes a source of $durationS s at $sampleRateHz Hz', async ({ durationS, sampleRateHz }) => {
  const { services, storage } = await openTestStorage();
  const decodePcm = jest.spyOn(services.audioDevice, 'decodePcm').mockResolvedValue(null);
  const file = buildConstantSoundFile(durationS, 0.5);

  await importSound(services, storage, services.soundPicker.createPickedSound('a.wav', file, null));

  expect(decodePcm).toHaveBeenCalledWith(expect.any(String), sampleRateHz);
});

test('does not decode a source over 15 minutes', async () => {
  expect((await importFile(buildConstantSoundFile(901, 0.5))).decodedUris).toEqual([]);
});

test.each([
  ['unreadable', { sizeBytes: 10 }],
  ['tooLong', buildConstantSoundFile(901, 0.5)],
  ['silent', buildConstantSoundFile(1, 0)],
])('stores nothing for a sound that is %s', async (status, file) => {
  expect(await importFile(file)).toMatchObject({ result: { status }, sounds: [], paths: [] });
});
