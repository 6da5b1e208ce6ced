import { insertCustomSound, openTestStorage } from '../../support/storageFixtures';

test('renames a sound', async () => {
  const fixture = await openTestStorage();
  const sound = await insertCustomSound(fixture);

  await fixture.storage.customSounds.renameSound(sound.id, 'Hi/hat 50%');

  expect(await fixture.storage.customSounds.listSounds()).toEqual([
    { ...sound, name: 'Hi/hat 50%' },
  ]);
});

test('deletes the file of a deleted sound', async () => {
  const fixture = await openTestStorage();
  const sound = await insertCustomSound(fixture);

  await fixture.storage.customSounds.deleteSound(sound.id);

  expect(fixture.services.fileStore.listDocumentPaths()).toEqual([]);
});

test('restores the default sound of only the note types that used a deleted sound', async () => {
  const fixture = await openTestStorage();
  const { preferences, customSounds } = fixture.storage;
  const sound = await insertCustomSound(fixture);
  await preferences.updateNoteStyle('tap', { soundRef: 'tap-drum' });
  await preferences.updateNoteStyle('hold', { soundRef: sound.id });
  await preferences.updateNoteStyle('flick', { soundRef: sound.id, volume: 35 });

  await customSounds.deleteSound(sound.id);

  expect((await preferences.getPreferences()).noteStyles).toMatchObject({
    tap: { soundRef: 'tap-drum' },
    hold: { soundRef: 'hold-shimmer' },
    flick: { soundRef: 'flick-whoosh', volume: 35 },
  });
});
