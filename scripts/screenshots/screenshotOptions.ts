import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEVICES, type Device } from './devices';

export const USAGE = `Usage: npm run screenshots -- OUTPUT_DIRECTORY [--filter REGEX] [--device ${[...DEVICES.keys()].join('|')}]`;

interface ScreenshotOptions {
  outputDirectory: string;
  /** Selects screenshots by name. */
  namePattern: RegExp;
  device: Device;
}

export function parseScreenshotOptions(cliArguments: string[]): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    args: cliArguments,
    allowPositionals: true,
    options: {
      filter: { type: 'string', default: '' },
      device: { type: 'string', default: 'phone' },
    },
  });
  if (positionals.length !== 1) {
    throw new RangeError(`Expected 1 OUTPUT_DIRECTORY, got ${positionals.length}`);
  }
  const device = DEVICES.get(values.device);
  if (device === undefined) throw new RangeError(`Unknown --device "${values.device}"`);
  return {
    // npm runs a script in the project's root, and reports the caller's directory in INIT_CWD.
    outputDirectory: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    namePattern: new RegExp(values.filter),
    device,
  };
}
