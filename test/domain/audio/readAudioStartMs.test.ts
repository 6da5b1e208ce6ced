import { readAudioStartMs } from '../../../src/domain/audio/readAudioStartMs';
import { buildMp4 } from '../../support/buildMp4';

const VIDEO_TRACK = { handlerType: 'vide', editListWords: [0, 1, 300, -1] };
const LATE_AUDIO_TRACK = { handlerType: 'soun', editListWords: [0, 1, 72, -1] };
const VERSION_1 = 1 << 24;

function readStartMs(bytes) {
  return readAudioStartMs(async (offset, length) => bytes.subarray(offset, offset + length));
}

test.each([
  ['32-bit', LATE_AUDIO_TRACK],
  ['64-bit', { handlerType: 'soun', editListWords: [VERSION_1, 1, 0, 72, -1, -1] }],
])('reads a %s empty edit of the audio track', async (_, audioTrack) => {
  expect(await readStartMs(buildMp4([VIDEO_TRACK, audioTrack]))).toBe(120);
});

test.each([
  [
    'an edit that only skips encoder priming',
    buildMp4([{ handlerType: 'soun', editListWords: [0, 1, 6000, 1024] }]),
  ],
  ['an audio track without edits', buildMp4([VIDEO_TRACK, { handlerType: 'soun' }])],
  ['a file without an audio track', buildMp4([VIDEO_TRACK])],
  ['a truncated file', buildMp4([LATE_AUDIO_TRACK]).subarray(0, 80)],
  ['another container', Buffer.from('OggS is not a box size')],
  ['an empty file', new Uint8Array()],
])('returns 0 for %s', async (_, bytes) => {
  expect(await readStartMs(bytes)).toBe(0);
});
