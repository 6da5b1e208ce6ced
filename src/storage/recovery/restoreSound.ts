import { createUniqueName } from '../../domain/library/mediaName';
import { getIdFromPath } from '../files/mediaPaths';
import type { Storage, StorageServices } from '../Storage';

/** Returns the sound file at `path`, which has no row, to the list of custom sounds. */
export async function restoreSound(
  { fileStore, mediaInspector, hostClock }: StorageServices,
  storage: Storage,
  path: string,
): Promise<void> {
  const durationMs = await mediaInspector.readAudioDurationMs(fileStore.getUri(path));
  if (durationMs === null) throw new Error(`Cannot read the duration of ${path}`);

  const existingNames = (await storage.customSounds.listSounds()).map((sound) => sound.name);
  await storage.customSounds.insertSound({
    id: getIdFromPath(path),
    name: createUniqueName('Recovered sound', existingNames),
    fileUri: path,
    durationMs: Math.round(durationMs),
    addedAt: hostClock.getUnixTimeMs(),
  });
}
