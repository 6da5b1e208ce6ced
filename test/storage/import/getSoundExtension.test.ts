import { getSoundExtension } from '../../../src/storage/import/getSoundExtension';

test.each([
  ['clap.mp3', 'audio/mp4', 'm4a'],
  ['clap', 'Audio/MPEG', 'mp3'],
  ['CLAP.M4A', 'application/octet-stream', 'm4a'],
  ['clap.flac', null, 'flac'],
  ['a.b/../../c', null, 'wav'],
])('maps %s with MIME type %s to %s', (name, mimeType, expected) => {
  expect(getSoundExtension({ name, mimeType })).toBe(expected);
});
