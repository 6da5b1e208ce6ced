import type { PickedSound } from '../../services/SoundPicker';

const MIME_TYPES_BY_EXTENSION = {
  m4a: ['audio/mp4', 'audio/m4a', 'audio/x-m4a', 'audio/mp4a-latm', 'video/mp4'],
  aac: ['audio/aac', 'audio/x-aac', 'audio/aac-adts'],
  mp3: ['audio/mpeg', 'audio/mp3'],
  wav: ['audio/wav', 'audio/x-wav', 'audio/wave', 'audio/vnd.wave'],
  flac: ['audio/flac', 'audio/x-flac'],
  ogg: ['audio/ogg', 'application/ogg'],
  opus: ['audio/opus'],
};

/** The decoder for this extension identifies WAV, MP3, FLAC and Ogg by their content. */
const FALLBACK_EXTENSION = 'wav';

/**
 * Returns the extension under which the audio library, which selects its decoder by extension, can
 * read `sound`. The MIME type decides, because a picked Android document can lack an extension.
 */
export function getSoundExtension({ name, mimeType }: Omit<PickedSound, 'uri'>): string {
  const mimeTypeEntry = Object.entries(MIME_TYPES_BY_EXTENSION).find(([, mimeTypes]) =>
    mimeTypes.includes(mimeType?.toLowerCase() ?? ''),
  );
  const nameExtension = /\.([a-z\d]{3,4})$/.exec(name.toLowerCase())?.[1];
  return mimeTypeEntry?.[0] ?? nameExtension ?? FALLBACK_EXTENSION;
}
