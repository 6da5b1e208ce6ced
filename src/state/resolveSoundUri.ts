import { BUILT_IN_SOUNDS } from '../domain/pad/builtInSounds';
import type { Services } from '../services/Services';
import type { Storage } from '../storage/Storage';

/** Returns the file URI of the built-in or custom sound with the id `soundRef`. */
export async function resolveSoundUri(
  services: Pick<Services, 'loadAssetUri' | 'fileStore'>,
  storage: Storage,
  soundRef: string,
): Promise<string> {
  const builtInSound = BUILT_IN_SOUNDS.find(({ id }) => id === soundRef);
  if (builtInSound !== undefined) return services.loadAssetUri(builtInSound.id);

  const customSounds = await storage.customSounds.listSounds();
  const customSound = customSounds.find(({ id }) => id === soundRef);
  if (customSound === undefined) throw new Error(`No sound has the id soundRef=${soundRef}`);
  return services.fileStore.getUri(customSound.fileUri);
}
