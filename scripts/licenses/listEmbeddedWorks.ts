import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicensedWork } from '../../src/features/settings/licenses/LicenseCatalog';
import { getStandardLicenseText } from './getStandardLicenseText';

const AUDIO_SOURCE_DIRECTORY = 'node_modules/react-native-audio-api/common/cpp/audioapi';
const FONT_LICENSE_PATH = 'node_modules/@expo-google-fonts/outfit/LICENSE_FONT';

const NATIVE_LIBRARIES = [
  {
    name: 'Ogg, Vorbis, Opus and opusfile',
    licenseName: 'BSD-3-Clause',
    sourceUrl: 'https://xiph.org/downloads/',
    notice:
      'Copyright (c) Xiph.Org Foundation, Skype Limited, Octasic, Jean-Marc Valin, Timothy B. Terriberry, CSIRO, Gregory Maxwell, Mark Borgerding, Erik de Castro Lopo and contributors',
  },
  {
    name: 'WebKit and Chromium audio code',
    licenseName: 'BSD-3-Clause',
    sourceUrl: 'https://github.com/WebKit/WebKit',
    notice:
      'Copyright (c) 2010, 2012 Google Inc., 2016 The Chromium Authors, 2020 Apple Inc. All rights reserved.',
  },
  {
    name: 'r8brain-free-src',
    licenseName: 'MIT',
    sourceUrl: 'https://github.com/avaneev/r8brain-free-src',
    notice:
      'Copyright (c) 2013-2025 Aleksey Vaneev\n\nSample rate converter designed by Aleksey Vaneev of Voxengo.',
  },
  {
    name: 'AndroidX Media3',
    licenseName: 'Apache-2.0',
    sourceUrl: 'https://github.com/androidx/media',
    notice: 'Copyright (c) The Android Open Source Project',
  },
];

/** Returns the first capture group of `pattern` in a C++ source file of the audio library. */
function extractSourceText(relativePath: string, pattern: RegExp): string {
  const sourcePath = path.join(AUDIO_SOURCE_DIRECTORY, relativePath);
  const match = pattern.exec(readFileSync(sourcePath, 'utf8'));
  if (match === null) throw new Error(`${sourcePath} does not match ${pattern}`);
  return match[1];
}

function readFfmpegWork(): LicensedWork {
  const version = extractSourceText(
    'external/include_ffmpeg/libavutil/ffversion.h',
    /FFMPEG_VERSION "(.+)"/,
  );
  const licenseName = 'LGPL-2.1-or-later';
  const notice = `This app uses libavcodec, libavformat, libavutil and libswresample from FFmpeg ${version}, copyright the FFmpeg developers, under the GNU LGPL 2.1 or later. They are dynamically linked, and react-native-audio-api documents how to replace them with your own build.`;
  return {
    name: 'FFmpeg',
    licenseName,
    sourceUrl: `https://github.com/FFmpeg/FFmpeg/tree/n${version}`,
    licenseText: getStandardLicenseText(licenseName, notice),
  };
}

/** Lists the font and the native libraries that npm packages bring in under other licenses. */
export function listEmbeddedWorks(): LicensedWork[] {
  return [
    readFfmpegWork(),
    {
      name: 'Outfit',
      licenseName: 'OFL-1.1',
      sourceUrl: 'https://github.com/Outfitio/Outfit-Fonts',
      licenseText: readFileSync(FONT_LICENSE_PATH, 'utf8'),
    },
    {
      name: 'PFFFT',
      licenseName: 'FFTPACK',
      sourceUrl: 'https://bitbucket.org/jpommier/pffft',
      licenseText: extractSourceText('libs/pffft/pffft.h', /\/\*(.+?)\*\//s),
    },
    ...NATIVE_LIBRARIES.map(({ notice, ...work }) => ({
      ...work,
      licenseText: getStandardLicenseText(work.licenseName, notice),
    })),
  ];
}
