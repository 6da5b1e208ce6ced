import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_NOTE_STYLES } from '../../../src/domain/pad/noteStyle';
import { buildSoundFile } from '../../fakes/FakeFile';
import { incrementSlider } from '../../support/screens/incrementSlider';
import { tapPad } from '../../support/screens/padTouches';
import { pressControl } from '../../support/screens/pressControl';
import { advanceTime, createPlatformServices, renderApp } from '../../support/screens/renderApp';
import {
  insertCustomSound,
  openTestStorage,
  readStoredPreferences,
} from '../../support/storageFixtures';

const MODAL_TRANSITION_MS = 250;

async function renderSounds(seedStorage = async () => {}, url = '/sounds') {
  const fixture = await openTestStorage(createPlatformServices());
  const { services } = fixture;
  await seedStorage(fixture);
  await renderApp(services, url);

  async function pressAndSettle(name, role) {
    await pressControl(name, role);
    await advanceTime(services, MODAL_TRANSITION_MS);
  }
  async function addSound(originName) {
    await pressAndSettle(/Change$/);
    await pressAndSettle('Add sound');
    await pressAndSettle(originName);
  }
  const readStoredStyles = async () => (await readStoredPreferences(services)).noteStyles;
  const getLastSoundUri = () => services.audioDevice.listPlayedSounds().at(-1).uri;
  return { services, pressAndSettle, addSound, readStoredStyles, getLastSoundUri };
}

async function assignCustomTapSound(fixture) {
  const { id } = await insertCustomSound(fixture, { name: 'Cowbell' });
  await fixture.storage.preferences.updateNoteStyle('tap', { soundRef: id });
}

test('stores style changes for the selected tab only', async () => {
  const { pressAndSettle, readStoredStyles } = await renderSounds();

  await pressAndSettle('Hold', 'tab');
  await pressAndSettle('Yellow', 'radio');
  await pressAndSettle('Square', 'radio');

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

  await incrementSlider(name);

  expect((await readStoredStyles()).tap).toMatchObject(expected);
});

test('resets the selected tab only', async () => {
  const { pressAndSettle, readStoredStyles } = await renderSounds(async ({ storage }) => {
    await storage.preferences.updateNoteStyle('tap', { sizePt: 20 });
    await storage.preferences.updateNoteStyle('flick', { sizePt: 20 });
  });

  await pressAndSettle('Reset');
  await pressAndSettle('Reset tap');

  expect(await readStoredStyles()).toMatchObject({ tap: { sizePt: 64 }, flick: { sizePt: 20 } });
});

test('assigns a built-in sound', async () => {
  const { pressAndSettle, readStoredStyles } = await renderSounds();

  await pressAndSettle('Tick, Change');
  await pressAndSettle(/^Drum/, 'radio');

  expect((await readStoredStyles()).tap.soundRef).toBe('tap-drum');
});

test('auditions a sound without selecting it', async () => {
  const { pressAndSettle, getLastSoundUri } = await renderSounds();

  await pressAndSettle('Tick, Change');
  await pressAndSettle('Play Drum');

  expect(getLastSoundUri()).toMatch(/tap-drum\.wav$/);
  expect(screen.getByRole('radio', { name: /^Tick/ })).toBeChecked();
});

test('plays an added sound on the pad', async () => {
  const { services, pressAndSettle, addSound, getLastSoundUri } = await renderSounds();
  services.soundPicker.queueSound('Cowbell.wav');

  await addSound('Files');
  await pressAndSettle('Close sheet');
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
  const { services, pressAndSettle, addSound } = await renderSounds();
  services.soundPicker.queueResult({ status: 'denied' });

  await addSound('Music library');
  await pressAndSettle('Choose a file');

  expect(services.soundPicker.openedSources).toEqual(['musicLibrary', 'files']);
});

test('renames a custom sound', async () => {
  const { pressAndSettle } = await renderSounds(assignCustomTapSound);

  await pressAndSettle('Cowbell, Change');
  await pressAndSettle('Rename or delete Cowbell');
  await pressAndSettle('Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Rimshot');
  await pressAndSettle('Save');

  expect(screen.getByRole('radio', { name: /^Rimshot/ })).toBeChecked();
});

test('plays the default sound after the assigned one is deleted', async () => {
  const { services, pressAndSettle, getLastSoundUri } = await renderSounds(assignCustomTapSound);

  await pressAndSettle('Cowbell, Change');
  await pressAndSettle('Rename or delete Cowbell');
  await pressAndSettle('Delete');
  await pressAndSettle('Delete sound');
  await pressAndSettle('Close sheet');
  await tapPad(services);

  expect(getLastSoundUri()).toMatch(/tap-tick\.wav$/);
});

test('lists the custom sounds after retrying a failed query', async () => {
  const { services, pressAndSettle } = await renderSounds(assignCustomTapSound, '/settings');
  services.failures.failAlways(/from "custom_sounds"/);
  await pressAndSettle('Sounds & Visuals');
  await pressAndSettle(/Change$/);
  services.failures.reset();

  await pressAndSettle('Couldn’t load your sounds. Try again');

  expect(screen.getByRole('radio', { name: 'Cowbell, 0.20 s' })).toBeChecked();
});

test('explains silent auditions at volume 0', async () => {
  const { pressAndSettle } = await renderSounds(({ storage }) =>
    storage.preferences.updateNoteStyle('tap', { volume: 0 }),
  );

  await pressAndSettle('Tick, Change');

  expect(screen.getByText('Volume is 0')).toBeOnTheScreen();
});
