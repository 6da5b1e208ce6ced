interface Track {
  handlerType: 'soun' | 'vide';
  /** The 32-bit words of the `elst` box: version and flags, entry count, then the entries. */
  editListWords?: number[];
}

function encodeWords(words: number[]): Buffer {
  return Buffer.from(Int32Array.from(words).buffer).swap32();
}

function buildBox(type: string, ...contents: Buffer[]): Buffer {
  const content = Buffer.concat(contents);
  return Buffer.concat([encodeWords([8 + content.length]), Buffer.from(type), content]);
}

function buildTrack({ handlerType, editListWords }: Track): Buffer {
  const editBoxes = editListWords
    ? [buildBox('edts', buildBox('elst', encodeWords(editListWords)))]
    : [];
  const handler = buildBox('hdlr', encodeWords([0, 0]), Buffer.from(handlerType));
  return buildBox('trak', ...editBoxes, buildBox('mdia', handler));
}

/** The timescale is 600 Hz, and `moov` follows an `mdat` of 64-bit size. */
export function buildMp4(tracks: Track[]): Uint8Array {
  const mediaData = Buffer.concat([encodeWords([1]), Buffer.from('mdat'), encodeWords([0, 20, 0])]);
  const movieHeader = buildBox('mvhd', encodeWords([0, 0, 0, 600]));
  return Buffer.concat([
    buildBox('ftyp'),
    mediaData,
    buildBox('moov', movieHeader, ...tracks.map(buildTrack)),
  ]);
}
