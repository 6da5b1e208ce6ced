import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_NOTE_STYLES } from '../../../src/domain/pad/noteStyle';
import { buildSoundFile } from '../../fakes/FakeFile';
import { tapPad } from '../../support/screens/padTouches';
import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { closeModal, incrementSlider, pressControl } from '../../support/screens/userActions';
import {
  insertCustomSound,
  openTestStorage,
  readStoredPreferences,
} from '../../support/storageFixtures';

async function renderSounds(seedStorage = async () => {}, url = '/sounds') {
  const fixture = await openTestStorage(createPlatformServices());
  const { services } = fixture;
  await seedStorage(fixture);
  await renderApp(services, url);

  return services;
}

async function addSound(services, originName) {
  await pressControl(/Change$/);
  await pressControl('Add sound');
  await closeModal(services, originName);
}

async function readStoredStyles(services) {
  return (await readStoredPreferences(services)).noteStyles;
}

function getLastSoundUri({ audioDevice }) {
  return audioDevice.listPlayedSounds().at(-1).uri;
}

async function assignCustomTapSound(fixture) {
  const { id } = await insertCustomSound(fixture, { name: 'Cowbell' });
  await fixture.storage.preferences.updateNoteStyle('tap', { soundRef: id });
}

test('stores style changes for the selected tab only', async () => {
  const services = await renderSounds();

  await pressControl('Hold', 'tab');
  await pressControl('Yellow', 'radio');
  await pressControl('Square', 'radio');

  expect(await readStoredStyles(services)).toEqual({
    ...DEFAULT_NOTE_STYLES,
    hold: { ...DEFAULT_NOTE_STYLES.hold, color: '#FFDF66', shape: 'square' },
  });
});

test.each([
  { name: 'Volume', initial: { volume: 99 }, expected: { volume: 100 } },
  { name: 'Size', initial: { sizePt: 119 }, expected: { sizePt: 120 } },
  { name: 'Duration', initial: { animMs: 990 }, expected: { animMs: 1000 } },
])('steps $name up to its maximum', async ({ name, initial, expected }) => {
  const services = await renderSounds(({ storage }) =>
    storage.preferences.updateNoteStyle('tap', initial),
  );

  await incrementSlider(name);

  expect((await readStoredStyles(services)).tap).toMatchObject(expected);
});

test('resets the selected tab only', async () => {
  const services = await renderSounds(async ({ storage }) => {
    await storage.preferences.updateNoteStyle('tap', { sizePt: 20 });
    await storage.preferences.updateNoteStyle('flick', { sizePt: 20 });
  });

  await pressControl('Reset');
  await closeModal(services, 'Reset tap');

  expect(await readStoredStyles(services)).toMatchObject({
    tap: { sizePt: 64 },
    flick: { sizePt: 20 },
  });
});

test('assigns a built-in sound', async () => {
  const services = await renderSounds();

  await pressControl('Tick, Change');
  await pressControl(/^Drum/, 'radio');

  expect((await readStoredStyles(services)).tap.soundRef).toBe('tap-drum');
});

test('auditions a sound without selecting it', async () => {
  const services = await renderSounds();

  await pressControl('Tick, Change');
  await pressControl('Play Drum');

  expect(getLastSoundUri(services)).toMatch(/tap-drum\.wav$/);
  expect(screen.getByRole('radio', { name: /^Tick/ })).toBeChecked();
});

test('plays an added sound on the pad', async () => {
  const services = await renderSounds();
  services.soundPicker.queueSound('Cowbell.wav');

  await addSound(services, 'Files');
  await closeModal(services, 'Close sheet');
  await tapPad(services);

  expect(getLastSoundUri(services)).toMatch(/sounds\/id-1\.wav$/);
});

test('reports that a long sound was shortened', async () => {
  const services = await renderSounds();
  services.soundPicker.queueSound('Song.m4a', buildSoundFile(3500));

  await addSound(services, 'Music library');

  expect(screen.getByText('Sound added and shortened to its first 3 s.')).toBeOnTheScreen();
});

test.each([
  { status: 'protected', title: 'This track is copy-protected' },
  { status: 'unreadable', title: 'This sound can’t be read' },
  { status: 'tooLong', title: 'This track is too long' },
])('explains a $status track', async ({ status, title }) => {
  const services = await renderSounds();
  services.soundPicker.queueResult({ status });

  await addSound(services, 'Music library');

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('reports a sound that could not be written', async () => {
  const services = await renderSounds();
  services.soundPicker.queueSound();
  services.failures.failOnce(/writeFile/);

  await addSound(services, 'Files');

  expect(screen.getByRole('heading', { name: 'This sound wasn’t saved' })).toBeOnTheScreen();
});

test('offers the file picker when music access is denied', async () => {
  const services = await renderSounds();
  services.soundPicker.queueResult({ status: 'denied' });

  await addSound(services, 'Music library');
  await closeModal(services, 'Choose a file');

  expect(services.soundPicker.openedSources).toEqual(['musicLibrary', 'files']);
});

test('renames a custom sound', async () => {
  const services = await renderSounds(assignCustomTapSound);

  await pressControl('Cowbell, Change');
  await pressControl('Options for Cowbell');
  await closeModal(services, 'Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Rimshot');
  await closeModal(services, 'Save');

  expect(screen.getByRole('radio', { name: /^Rimshot/ })).toBeChecked();
});

test('plays the default sound after the assigned one is deleted', async () => {
  const services = await renderSounds(assignCustomTapSound);

  await pressControl('Cowbell, Change');
  await pressControl('Options for Cowbell');
  await closeModal(services, 'Delete');
  await closeModal(services, 'Delete');
  await closeModal(services, 'Close sheet');
  await tapPad(services);

  expect(getLastSoundUri(services)).toMatch(/tap-tick\.wav$/);
});

test('lists the custom sounds after retrying a failed query', async () => {
  const services = await renderSounds(assignCustomTapSound, '/settings');
  services.failures.failAlways(/from "custom_sounds"/);
  await pressControl('Sounds & Visuals');
  await pressControl(/Change$/);
  services.failures.reset();

  await pressControl('Couldn’t load your sounds. Try again');

  expect(screen.getByRole('radio', { name: 'Cowbell, 0.20 s' })).toBeChecked();
});

test('explains silent auditions at volume 0', async () => {
  await renderSounds(({ storage }) => storage.preferences.updateNoteStyle('tap', { volume: 0 }));

  await pressControl('Tick, Change');

  expect(screen.getByText('Volume is 0')).toBeOnTheScreen();
});
