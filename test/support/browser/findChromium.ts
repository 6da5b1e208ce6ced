import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the installed browser's path, so that the tests download none. It must decode H.264. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset, and PATH has none of ${COMMAND_NAMES.join(', ')}`);
  }
  return executablePath;
}
