import type { CustomSound } from '../../src/domain/pad/customSound';
import type { LoopSection } from '../../src/domain/practice/loopSection';
import { UNSET_TEMPO_SETTINGS } from '../../src/domain/practice/tempoSettings';
import type { Preferences } from '../../src/domain/settings';
import type { Take, TakeConditions, TakePass, TapEvent } from '../../src/domain/take';
import type { Video } from '../../src/domain/video';
import { getSoundPath } from '../../src/storage/files/mediaPaths';
import { openStorage } from '../../src/storage/openStorage';
import type { Storage } from '../../src/storage/Storage';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { buildSoundFile, buildVideoFile } from '../fakes/FakeFile';
import { buildVideo, VIDEO_ID } from './buildVideo';
import { buildTakeConditions, buildTakePass, buildTapEvent } from './takeBuilders';

export interface StorageFixture {
  services: FakeServices;
  storage: Storage;
}

/** Opens the production storage on fakes. Passing the same `services` again is a restart. */
export async function openTestStorage(services = createFakeServices()): Promise<StorageFixture> {
  const result = await openStorage(services);
  if (result.status !== 'ready') throw new Error(`Expected status ready, got ${result.status}`);
  return { services, storage: result.storage };
}

/** Inserts `buildVideo(overrides)` together with its video file and thumbnail. */
export async function insertVideo(
  { services, storage }: StorageFixture,
  overrides: Partial<Video> = {},
): Promise<Video> {
  const video = buildVideo(overrides);
  const { fileUri, thumbUri, durationMs, widthPx, heightPx } = video;
  services.fileStore.addFile(fileUri, buildVideoFile({ durationMs, widthPx, heightPx }));
  if (thumbUri !== null) services.fileStore.addFile(thumbUri, { sizeBytes: 20_000 });
  await storage.videos.insertVideo(video);
  return video;
}

/** Opens a storage that holds one video, whose id is VIDEO_ID. */
export async function openStorageWithVideo(
  overrides: Partial<Video> = {},
): Promise<StorageFixture> {
  const fixture = await openTestStorage();
  await insertVideo(fixture, overrides);
  return fixture;
}

interface TakeContent {
  take?: Partial<TakeConditions & Pick<Take, 'id'>>;
  passes?: TakePass[];
  events?: TapEvent[];
}

/** Records a take of an inserted video: by default one tap at 120 BPM. Accepts a TakeDetail. */
export async function insertTake(
  { services, storage }: StorageFixture,
  content: TakeContent = {},
): Promise<Take> {
  const { id = services.createId(), ...conditions } = content.take ?? {};
  const { passes = [buildTakePass()], events = [buildTapEvent()] } = content;
  await storage.takes.beginTake(id, buildTakeConditions(conditions));
  await storage.takes.appendToTake(id, { passes, events });
  const take = await storage.takes.finalizeTake(id);
  if (take === null) throw new Error('content.events must not be empty');
  return take;
}

/** Inserts a section of an inserted video: by default "Chorus", from 10 s to 16 s. */
export function insertSection(
  { storage }: StorageFixture,
  overrides: Partial<Omit<LoopSection, 'id'>> = {},
): Promise<LoopSection> {
  return storage.sections.insertSection({
    ...UNSET_TEMPO_SETTINGS,
    videoId: VIDEO_ID,
    name: 'Chorus',
    loopStartS: 10,
    loopEndS: 16,
    ...overrides,
  });
}

/** Inserts a custom sound together with its file. */
export async function insertCustomSound(
  { services, storage }: StorageFixture,
  { id = 'sound-1', ...overrides }: Partial<CustomSound> = {},
): Promise<CustomSound> {
  const sound: CustomSound = {
    id,
    name: 'Cowbell',
    fileUri: getSoundPath(id),
    durationMs: 200,
    addedAt: services.hostClock.getUnixTimeMs(),
    ...overrides,
  };
  services.fileStore.addFile(sound.fileUri, buildSoundFile(sound.durationMs));
  await storage.customSounds.insertSound(sound);
  return sound;
}

/** Reads as a restart does, so it closes the connection of a running app. */
export async function readStoredPreferences(services: FakeServices): Promise<Preferences> {
  const { storage } = await openTestStorage(services);
  return storage.preferences.getPreferences();
}

/** Restarts the storage and returns the default video's row. */
export async function readStoredVideo(services: FakeServices): Promise<Video | null> {
  const { storage } = await openTestStorage(services);
  return storage.videos.getVideo(VIDEO_ID);
}
