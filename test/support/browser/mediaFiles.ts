import path from 'node:path';

import { SAMPLE_SONG_PATH } from '../../../scripts/assets/sampleSong/chart';

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -g 30';

/** The ffmpeg arguments that generate each file. */
export const MEDIA_FILE_ARGUMENTS = {
  // A steady tone has no beat, so the BPM stays unset.
  'Practice run.mp4': `-f lavfi -i gradients=s=160x90:r=30:c0=indigo:c1=teal:seed=1 -f lavfi -i sine=r=22050 -t 60 ${H264}`,
  'Portrait game.mp4': `-i ${SAMPLE_SONG_PATH} -ss 8 -t 4 -an -vf crop=740:576,scale=390:844,setsar=1 ${H264}`,
  // Two tempos make detection unsure.
  'Tempo change.mp4': `-i ${SAMPLE_SONG_PATH} -t 24 -c:v copy -af asplit[a][b];[a]atrim=0:12[slow];[b]atrim=12,asetpts=N/SR/TB,atempo=1.07[fast];[slow][fast]concat=v=0:a=1`,
  'Too short.mp4': `-f lavfi -i color -t 0.5 ${H264}`,
  'Too long.mp4': `-f lavfi -i color=r=1/60 -t 4:00:00 ${H264}`,
  'Not a video.mp4': '-f lavfi -i anullsrc -t 0.1 -f s16le',
  'Chime.wav': '-f lavfi -i sine=f=880 -t 0.3',
  'Silence.wav': '-f lavfi -i anullsrc -t 0.3',
  'Too long.wav': '-f lavfi -i sine=r=8000 -t 16:00 -c:a pcm_u8',
  'Not audio.wav': '-f lavfi -i anullsrc -t 0.1 -f s16le',
};

export type MediaFileName = keyof typeof MEDIA_FILE_ARGUMENTS;

export function getMediaFilePath(fileName: MediaFileName): string {
  const directory = process.env.TEST_MEDIA_DIRECTORY;
  if (!directory) throw new Error('generateMediaFiles has not set TEST_MEDIA_DIRECTORY');
  return path.join(directory, fileName);
}
