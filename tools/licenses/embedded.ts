import { readFileSync } from 'node:fs';
import path from 'node:path';

import NATIVE_LIBRARIES from './nativeLibraries.json';
import { createStandardNotice, type LicenseNotice, PROJECT_ROOT } from './notice';

/** Code vendored in react-native-audio-api: name, license, and the file whose comment holds it. */
const VENDORED_SOURCES = [
  ['Opus', 'BSD-3-Clause', 'external/include/opus/opus.h'],
  ['miniaudio', 'Unlicense OR MIT-0', 'libs/miniaudio/miniaudio.h'],
  ['PFFFT', 'FFTPACK', 'libs/pffft/pffft.h'],
  ['Ooura FFT', 'Ooura', 'dsp/r8brain/fft/fft4g.h'],
  ['concurrentqueue', 'BSD-2-Clause', 'libs/concurrentqueue/concurrentqueue.h'],
  ['cpp-base64', 'Zlib', 'libs/base64/base64.h'],
  ['WebKit audio', 'BSD-2-Clause', 'dsp/VectorMath.h'],
  ['Chromium audio', 'BSD-2-Clause', 'core/effects/IIRFilterNode.h'],
];

function readDependencyFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, 'node_modules', relativePath), 'utf8');
}

function extractCopyrightComment(sourcePath: string): string {
  const source = readDependencyFile(`react-native-audio-api/common/cpp/audioapi/${sourcePath}`);
  const comments = source.match(/(^\/\*[^]*?\*\/\n?)+|(^\/\/.*\n)+/gm) ?? [];
  const comment = comments.find((text) => /copyright ?(\(c\) )?\d{4}/i.test(text));
  if (!comment) throw new Error(`No copyright comment found in "${sourcePath}"`);
  return comment.replace(/^[ \t/*]+|[ \t]*\*+\/?[ \t]*$/gm, '');
}

/** Notices for the fonts and native libraries that npm packages bundle or link. */
export function listEmbeddedNotices(): LicenseNotice[] {
  return [
    {
      name: 'Manrope',
      license: 'OFL-1.1',
      text: readDependencyFile('@expo-google-fonts/manrope/LICENSE_FONT'),
    },
    createStandardNotice('Material Design Icons', 'Apache-2.0', 'Pictogrammers'),
    createStandardNotice('Material Symbols', 'Apache-2.0', 'Google LLC'),
    ...NATIVE_LIBRARIES.map(([name, license, copyrightHolder, url]) =>
      createStandardNotice(name, license, copyrightHolder, url),
    ),
    ...VENDORED_SOURCES.map(([name, license, sourcePath]) => ({
      name,
      license,
      text: extractCopyrightComment(sourcePath),
    })),
  ];
}
