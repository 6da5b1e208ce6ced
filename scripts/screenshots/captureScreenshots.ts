// Saves NAME-portrait.png and NAME-landscape.png for each state that flows/ defines. Playwright's
// test runner provides the server, the browser and the parallelism.
import { spawnSync } from 'node:child_process';

import { parseScreenshotOptions, USAGE } from './screenshotOptions';

const cliArguments = process.argv.slice(2);
try {
  parseScreenshotOptions(cliArguments);
} catch (error) {
  console.error(`${error}\n${USAGE}`);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_ARGUMENTS: JSON.stringify(cliArguments) } },
);
process.exitCode = status ?? 1;
