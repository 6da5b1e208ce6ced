import { encodeWav } from '../../domain/audio/encodeWav';
import { trimSound } from '../../domain/audio/trimSound';
import { getNameFromFileName } from '../../domain/library/mediaName';
import { MAX_SOUND_SOURCE_DURATION_MS } from '../../domain/limits';
import type { CustomSound } from '../../domain/pad/customSound';
import { createSliceScheduler, runInTimeSlices } from '../../domain/primitives/runInTimeSlices';
import type { Services } from '../../services/Services';
import type { PickedSound } from '../../services/SoundPicker';
import { discardFiles } from '../files/discardFiles';
import { getSoundPath, getStagingPath } from '../files/mediaPaths';
import type { Storage, StorageServices } from '../Storage';
import { commitFiles } from './commitFiles';
import { getSoundExtension } from './getSoundExtension';

/** The output rate of most phones, so that loading the stored sound rarely resamples it. */
const FULL_SAMPLE_RATE_HZ = 48_000;
/** A longer source is decoded at half the rate, which halves the peak memory at the limit. */
const MAX_FULL_RATE_DURATION_MS = MAX_SOUND_SOURCE_DURATION_MS / 2;

export type SoundImportResult =
  | { status: 'imported'; sound: CustomSound; isShortened: boolean }
  | { status: 'unreadable' | 'tooLong' | 'silent' };

/**
 * Stores the start of `pickedSound` as a WAV file and deletes the picker's copy. Rejects if a file
 * or database operation fails. Any outcome other than `'imported'` leaves no row and no file.
 */
export async function importSound(
  services: StorageServices & Pick<Services, 'audioDevice'>,
  storage: Storage,
  pickedSound: PickedSound,
): Promise<SoundImportResult> {
  const { fileStore, mediaInspector, audioDevice, hostClock } = services;
  const id = services.createId();
  const sourcePath = getStagingPath(`${id}-source`, getSoundExtension(pickedSound));
  const sourceUri = fileStore.getUri(sourcePath);
  const wavPath = getStagingPath(id, 'wav');
  const wavUri = fileStore.getUri(wavPath);

  try {
    await fileStore.moveFile(pickedSound.uri, sourcePath);
    // Decoding is whole-file and cannot be canceled, so the duration is checked first.
    const sourceDurationMs = await mediaInspector.readAudioDurationMs(sourceUri);
    if (sourceDurationMs === null) return { status: 'unreadable' };
    if (sourceDurationMs > MAX_SOUND_SOURCE_DURATION_MS) return { status: 'tooLong' };

    const sampleRateHz =
      sourceDurationMs > MAX_FULL_RATE_DURATION_MS ? FULL_SAMPLE_RATE_HZ / 2 : FULL_SAMPLE_RATE_HZ;
    const sourceAudio = await audioDevice.decodePcm(sourceUri, sampleRateHz);
    if (sourceAudio === null) return { status: 'unreadable' };
    const trimmed = await runInTimeSlices(trimSound(sourceAudio), createSliceScheduler(hostClock));
    if (trimmed === null) return { status: 'silent' };

    const sound: CustomSound = {
      id,
      name: getNameFromFileName(pickedSound.name) ?? 'My sound',
      fileUri: getSoundPath(id),
      durationMs: Math.round(trimmed.durationMs),
      addedAt: hostClock.getUnixTimeMs(),
    };
    await fileStore.writeFile(wavPath, encodeWav(trimmed.audio));
    await commitFiles(fileStore, [{ sourceUri: wavUri, destinationPath: sound.fileUri }], () =>
      storage.customSounds.insertSound(sound),
    );
    return { status: 'imported', sound, isShortened: trimmed.isShortened };
  } finally {
    await discardFiles(fileStore, [pickedSound.uri, sourceUri, wavUri]);
  }
}
