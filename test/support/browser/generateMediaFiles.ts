import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { MEDIA_FILE_ARGUMENTS } from './mediaFiles';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

/** Returns the teardown function, which deletes the files. */
export default async function generateMediaFiles(): Promise<() => Promise<void>> {
  const directory = await mkdtemp(path.join(tmpdir(), 'test-media-'));
  process.env.TEST_MEDIA_DIRECTORY = directory;
  await Promise.all(
    Object.entries(MEDIA_FILE_ARGUMENTS).map(([fileName, argumentText]) => {
      const ffmpegArguments = [...argumentText.split(' '), path.join(directory, fileName)];
      return promisify(execFile)('ffmpeg', ffmpegArguments, { cwd: PROJECT_DIRECTORY });
    }),
  );
  return () => rm(directory, { recursive: true });
}
