import type * as DocumentPicker from 'expo-document-picker';

import type { MusicLibrary } from '../../../modules/music-library/MusicLibrary';
import { MAX_SOUND_SOURCE_DURATION_MS } from '../../domain/limits';
import type { SoundPicker, SoundPickResult } from '../../services/SoundPicker';

function convertDocumentResult(result: DocumentPicker.DocumentPickerResult): SoundPickResult {
  if (result.canceled) return { status: 'canceled' };
  const [{ uri, name, mimeType }] = result.assets;
  return { status: 'picked', sound: { uri, name, mimeType: mimeType ?? null } };
}

/** `musicLibrary` is null on Android, whose file picker includes the music library. */
export function createSoundPicker(
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>,
  musicLibrary: MusicLibrary | null,
  waitForDismissal: () => Promise<void>,
): SoundPicker {
  function pickFromFiles(): Promise<SoundPickResult> {
    return documentPicker
      .getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: true })
      .then(convertDocumentResult, () => ({ status: 'unreadable' }) as const)
      .finally(waitForDismissal);
  }

  async function pickFromMusicLibrary(): Promise<SoundPickResult> {
    if (musicLibrary === null) return pickFromFiles();
    if (!(await musicLibrary.requestAccess())) return { status: 'denied' };
    const result = await musicLibrary.pickTrack(MAX_SOUND_SOURCE_DURATION_MS / 1000);
    await waitForDismissal();
    if (result.status !== 'picked') return result;
    // The extension selects the decoder, and a title can itself end in ".mp3".
    const sound = { uri: result.uri, name: `${result.title}.m4a`, mimeType: 'audio/mp4' };
    return { status: 'picked', sound };
  }

  return { pickFromFiles, pickFromMusicLibrary };
}
