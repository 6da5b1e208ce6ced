import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_NOTE_STYLES } from '../../../src/domain/noteStyle';
import { buildSoundFile } from '../../fakes/FakeFile';
import { tapPad } from '../../support/padTouches';
import {
  advanceTime,
  createPlatformServices,
  flushUpdates,
  renderApp,
} from '../../support/renderApp';
import { insertCustomSound, openTestStorage } from '../../support/storageFixtures';

const MODAL_TRANSITION_MS = 250;

async function renderSounds(seedStorage = async () => {}) {
  const fixture = await openTestStorage(createPlatformServices());
  const { services } = fixture;
  await seedStorage(fixture);
  await renderApp(services, '/sounds');

  async function pressControl(role, name) {
    await fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(services, MODAL_TRANSITION_MS);
  }
  async function addSound(originName) {
    await pressControl('button', /Change$/);
    await pressControl('button', 'Add sound');
    await pressControl('button', originName);
  }
  async function readStoredStyles() {
    const { storage } = await openTestStorage(services);
    return (await storage.preferences.getPreferences()).noteStyles;
  }
  const getLastSoundUri = () => services.audioDevice.listPlayedSounds().at(-1).uri;
  return { services, pressControl, addSound, readStoredStyles, getLastSoundUri };
}

async function assignCustomTapSound(fixture) {
  const { id } = await insertCustomSound(fixture, { name: 'Cowbell' });
  await fixture.storage.preferences.updateNoteStyle('tap', { soundRef: id });
}

test('stores style changes for the selected tab only', async () => {
  const { pressControl, readStoredStyles } = await renderSounds();

  await pressControl('tab', 'Hold');
  await pressControl('radio', 'Yellow');
  await pressControl('radio', 'Square');

  expect(await readStoredStyles()).toEqual({
    ...DEFAULT_NOTE_STYLES,
    hold: { ...DEFAULT_NOTE_STYLES.hold, color: '#FFDF66', shape: 'square' },
  });
});

test.each([
  { name: 'Volume', initial: { volume: 99 }, expected: { volume: 100 } },
  { name: 'Size', initial: { sizePt: 119 }, expected: { sizePt: 120 } },
  { name: 'Duration', initial: { animMs: 990 }, expected: { animMs: 1000 } },
])('steps $name up to its maximum', async ({ name, initial, expected }) => {
  const { readStoredStyles } = await renderSounds(({ storage }) =>
    storage.preferences.updateNoteStyle('tap', initial),
  );

  await fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await flushUpdates();

  expect((await readStoredStyles()).tap).toMatchObject(expected);
});

test('resets the selected tab only', async () => {
  const { pressControl, readStoredStyles } = await renderSounds(async ({ storage }) => {
    await storage.preferences.updateNoteStyle('tap', { sizePt: 20 });
    await storage.preferences.updateNoteStyle('flick', { sizePt: 20 });
  });

  await pressControl('button', 'Reset');
  await pressControl('button', 'Reset tap');

  expect(await readStoredStyles()).toMatchObject({ tap: { sizePt: 64 }, flick: { sizePt: 20 } });
});

test('assigns a built-in sound', async () => {
  const { pressControl, readStoredStyles } = await renderSounds();

  await pressControl('button', 'Tick, Change');
  await pressControl('radio', /^Drum/);

  expect((await readStoredStyles()).tap.soundRef).toBe('tap-drum');
});

test('auditions a sound without selecting it', async () => {
  const { pressControl, getLastSoundUri } = await renderSounds();

  await pressControl('button', 'Tick, Change');
  await pressControl('button', 'Play Drum');

  expect(getLastSoundUri()).toMatch(/tap-drum\.wav$/);
  expect(screen.getByRole('radio', { name: /^Tick/ })).toBeChecked();
});

test('plays an added sound on the pad', async () => {
  const { services, pressControl, addSound, getLastSoundUri } = await renderSounds();
  services.soundPicker.queueSound('Cowbell.wav');

  await addSound('Files');
  await pressControl('button', 'Close sheet');
  await tapPad(services);

  expect(getLastSoundUri()).toMatch(/sounds\/id-1\.wav$/);
});

test('reports that a long sound was shortened', async () => {
  const { services, addSound } = await renderSounds();
  services.soundPicker.queueSound('Song.m4a', buildSoundFile(3500));

  await addSound('Music library');

  expect(screen.getByText('Sound added and shortened to its first 3 s.')).toBeOnTheScreen();
});

test.each([
  { status: 'protected', title: 'This track is copy-protected' },
  { status: 'unreadable', title: 'This sound can’t be read' },
  { status: 'tooLong', title: 'This track is too long' },
])('explains a $status track', async ({ status, title }) => {
  const { services, addSound } = await renderSounds();
  services.soundPicker.queueResult({ status });

  await addSound('Music library');

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('reports a sound that could not be written', async () => {
  const { services, addSound } = await renderSounds();
  services.soundPicker.queueSound();
  services.failures.failOnce(/writeFile/);

  await addSound('Files');

  expect(screen.getByRole('heading', { name: 'This sound wasn’t saved' })).toBeOnTheScreen();
});

test('offers the file picker when music access is denied', async () => {
  const { services, pressControl, addSound } = await renderSounds();
  services.soundPicker.queueResult({ status: 'denied' });

  await addSound('Music library');
  await pressControl('button', 'Choose a file');

  expect(services.soundPicker.openedSources).toEqual(['musicLibrary', 'files']);
});

test('renames a custom sound', async () => {
  const { pressControl } = await renderSounds(assignCustomTapSound);

  await pressControl('button', 'Cowbell, Change');
  await pressControl('button', 'Rename or delete Cowbell');
  await pressControl('button', 'Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Rimshot');
  await pressControl('button', 'Save');

  expect(screen.getByRole('radio', { name: /^Rimshot/ })).toBeChecked();
});

test('plays the default sound after the assigned one is deleted', async () => {
  const { services, pressControl, getLastSoundUri } = await renderSounds(assignCustomTapSound);

  await pressControl('button', 'Cowbell, Change');
  await pressControl('button', 'Rename or delete Cowbell');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete sound');
  await pressControl('button', 'Close sheet');
  await tapPad(services);

  expect(getLastSoundUri()).toMatch(/tap-tick\.wav$/);
});
