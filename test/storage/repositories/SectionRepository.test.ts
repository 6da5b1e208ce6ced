import { VIDEO_ID } from '../../support/buildVideo';
import { insertSection, openStorageWithVideo } from '../../support/storageFixtures';

test('lists sections in the order of the song', async () => {
  const fixture = await openStorageWithVideo();
  const outro = await insertSection(fixture, { name: 'Outro', loopStartS: 50, loopEndS: 55 });
  const intro = await insertSection(fixture, { name: 'Intro', loopStartS: 2, loopEndS: 8 });

  expect(await fixture.storage.sections.listSections(VIDEO_ID)).toEqual([intro, outro]);
});

test('renames the existing section when the same loop is saved again', async () => {
  const fixture = await openStorageWithVideo();
  const { id } = await insertSection(fixture, { name: 'Chorus', bpm: 180 });

  await insertSection(fixture, { name: 'Stream' });

  expect(await fixture.storage.sections.listSections(VIDEO_ID)).toMatchObject([
    { id, name: 'Stream', bpm: 180 },
  ]);
});

test('updates only the named section', async () => {
  const fixture = await openStorageWithVideo();
  const { id } = await insertSection(fixture, { loopStartS: 1 });
  await insertSection(fixture, { loopStartS: 2 });

  await fixture.storage.sections.updateSection(id, { bpm: 97.5 });

  expect(await fixture.storage.sections.listSections(VIDEO_ID)).toMatchObject([
    { bpm: 97.5 },
    { bpm: null },
  ]);
});

test('deletes only the named section', async () => {
  const fixture = await openStorageWithVideo();
  const { id } = await insertSection(fixture, { loopStartS: 1 });
  const otherSection = await insertSection(fixture, { loopStartS: 2 });

  await fixture.storage.sections.deleteSection(id);

  expect(await fixture.storage.sections.listSections(VIDEO_ID)).toEqual([otherSection]);
});
