import { createFileStore } from '../../src/platform/createFileStore';
import { createFakeExpoFileSystem } from '../fakes/createFakeExpoFileSystem';

const PICKED_URI = 'file:///app/Caches/picked.mov';
const STORED_URI = 'file:///app/Documents/videos/1.mp4';

function createFileFixture() {
  const { library, disk } = createFakeExpoFileSystem();
  disk.files.set(PICKED_URI, Uint8Array.of(1, 2, 3));
  return { fileStore: createFileStore(library), disk };
}

test('resolves a path against the document directory', () => {
  expect(createFileFixture().fileStore.getUri('videos/1.mp4')).toBe(STORED_URI);
});

test.each([
  ['moveFile', [STORED_URI]],
  ['copyFile', [PICKED_URI, STORED_URI]],
])('%s into a missing directory leaves %j', async (method, expectedUris) => {
  const { fileStore, disk } = createFileFixture();

  await fileStore[method](PICKED_URI, 'videos/1.mp4');

  expect([...disk.files.keys()]).toEqual(expectedUris);
});

test.each(['moveFile', 'copyFile'])('%s replaces an existing file', async (method) => {
  const { fileStore, disk } = createFileFixture();
  await fileStore.writeFile('videos/1.mp4', Uint8Array.of(9));

  await fileStore[method](PICKED_URI, 'videos/1.mp4');

  expect(disk.files.get(STORED_URI)).toEqual(Uint8Array.of(1, 2, 3));
});

test.each(['moveFile', 'copyFile'])('%s rejects a missing source', async (method) => {
  const { fileStore } = createFileFixture();

  await expect(fileStore[method]('file:///missing', 'videos/1.mp4')).rejects.toThrow('not exist');
});

test.each([
  ['videos', ['videos/1.mp4']],
  ['sounds', []],
])('lists the files of %s as %j', async (directoryPath, expectedPaths) => {
  const { fileStore } = createFileFixture();
  await fileStore.writeFile('videos/nested/2.mp4', Uint8Array.of(1));
  await fileStore.writeFile('videos/1.mp4', Uint8Array.of(1));

  expect(await fileStore.listFiles(directoryPath)).toEqual(expectedPaths);
});

test.each([
  [0, [1, 2]],
  [2, [3]],
  [3, []],
  [9, []],
])('reads two of three bytes from offset %i as %j', async (offsetBytes, expectedBytes) => {
  const { fileStore } = createFileFixture();
  await fileStore.moveFile(PICKED_URI, 'videos/1.mp4');

  expect([...(await fileStore.readFileRange('videos/1.mp4', offsetBytes, 2))]).toEqual(
    expectedBytes,
  );
});

test('closes the handle after a read', async () => {
  const { fileStore, disk } = createFileFixture();
  await fileStore.moveFile(PICKED_URI, 'videos/1.mp4');

  await fileStore.readFileRange('videos/1.mp4', 0, 2);

  expect(disk.openHandles.size).toBe(0);
});

test('deletes a stored file', async () => {
  const { fileStore } = createFileFixture();
  await fileStore.moveFile(PICKED_URI, 'videos/1.mp4');

  await fileStore.deleteFile(STORED_URI);

  expect(await fileStore.hasFile('videos/1.mp4')).toBe(false);
});

test('ignores the deletion of a missing file', async () => {
  await expect(createFileFixture().fileStore.deleteFile(STORED_URI)).resolves.toBeUndefined();
});

test('reads the size of a file outside the document directory', async () => {
  expect(await createFileFixture().fileStore.getFileSizeBytes(PICKED_URI)).toBe(3);
});

test('reads the free space', async () => {
  expect(await createFileFixture().fileStore.getFreeSpaceBytes()).toBe(5000);
});
