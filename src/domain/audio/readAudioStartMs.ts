/** Resolves with fewer than `lengthBytes` bytes at the end of the file. */
type ReadBytes = (offsetBytes: number, lengthBytes: number) => Promise<Uint8Array>;

/** An MP4 or QuickTime box. The offsets delimit its content, after the header. */
interface Box {
  startBytes: number;
  endBytes: number;
}

const FILE_BOX: Box = { startBytes: 0, endBytes: Infinity };
const HEADER_SIZE_BYTES = 8;
const LARGE_HEADER_SIZE_BYTES = 16;
/** Covers every field that is read here. */
const FIELD_WINDOW_BYTES = 32;
const EMPTY_EDIT_MEDIA_TIME = -1;

/** Bytes past the end of the file read as 0. */
async function readFields(readBytes: ReadBytes, offsetBytes: number): Promise<DataView> {
  const bytes = new Uint8Array(FIELD_WINDOW_BYTES);
  bytes.set(await readBytes(offsetBytes, FIELD_WINDOW_BYTES));
  return new DataView(bytes.buffer);
}

function getFourCc(fields: DataView, offsetBytes: number): string {
  return String.fromCharCode(...new Uint8Array(fields.buffer, offsetBytes, 4));
}

function getUint64(fields: DataView, offsetBytes: number): number {
  return fields.getUint32(offsetBytes) * 2 ** 32 + fields.getUint32(offsetBytes + 4);
}

/** Returns the first box at a path of box types inside `parent`, or null. */
async function findBox(
  readBytes: ReadBytes,
  parent: Box,
  [type, ...innerTypes]: string[],
): Promise<Box | null> {
  let offsetBytes = parent.startBytes;
  while (offsetBytes < parent.endBytes) {
    const header = await readFields(readBytes, offsetBytes);
    const isLarge = header.getUint32(0) === 1;
    const sizeBytes = isLarge ? getUint64(header, HEADER_SIZE_BYTES) : header.getUint32(0);
    if (sizeBytes < HEADER_SIZE_BYTES) return null;
    if (getFourCc(header, 4) === type) {
      const startBytes = offsetBytes + (isLarge ? LARGE_HEADER_SIZE_BYTES : HEADER_SIZE_BYTES);
      const box = { startBytes, endBytes: offsetBytes + sizeBytes };
      return innerTypes.length === 0 ? box : findBox(readBytes, box, innerTypes);
    }
    offsetBytes += sizeBytes;
  }
  return null;
}

async function readBoxFields(
  readBytes: ReadBytes,
  parent: Box,
  types: string[],
): Promise<DataView | null> {
  const box = await findBox(readBytes, parent, types);
  return box === null ? null : readFields(readBytes, box.startBytes);
}

async function findAudioTrack(readBytes: ReadBytes, movie: Box): Promise<Box | null> {
  const track = await findBox(readBytes, movie, ['trak']);
  if (track === null) return null;
  const handler = await readBoxFields(readBytes, track, ['mdia', 'hdlr']);
  if (handler !== null && getFourCc(handler, 8) === 'soun') return track;
  return findAudioTrack(readBytes, { ...movie, startBytes: track.endBytes });
}

/** Version 1 of a box has 64-bit times, and version 0 has 32-bit times. */
function has64BitTimes(fields: DataView): boolean {
  return fields.getUint8(0) === 1;
}

function parseFirstEdit(editList: DataView): { duration: number; mediaTime: number } {
  return has64BitTimes(editList)
    ? { duration: getUint64(editList, 8), mediaTime: editList.getInt32(20) }
    : { duration: editList.getUint32(8), mediaTime: editList.getInt32(12) };
}

/**
 * Returns the video time at which the first audio track starts; 0 for any other container than MP4
 * or QuickTime. Screen recorders start audio late and store the delay as an empty edit, which
 * video players honor and the audio decoder drops.
 */
export async function readAudioStartMs(readBytes: ReadBytes): Promise<number> {
  const movie = await findBox(readBytes, FILE_BOX, ['moov']);
  if (movie === null) return 0;
  const track = await findAudioTrack(readBytes, movie);
  if (track === null) return 0;
  const editList = await readBoxFields(readBytes, track, ['edts', 'elst']);
  const movieHeader = await readBoxFields(readBytes, movie, ['mvhd']);
  if (editList === null || movieHeader === null) return 0;

  const { duration, mediaTime } = parseFirstEdit(editList);
  const timescaleHz = movieHeader.getUint32(has64BitTimes(movieHeader) ? 20 : 12);
  if (mediaTime !== EMPTY_EDIT_MEDIA_TIME || timescaleHz === 0) return 0;
  return (duration * 1000) / timescaleHz;
}
