// Fails if a phone bundle contains development code, or the app config requests an unused
// capability.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listBundleViolations, listConfigViolations } from './phoneBuildRules';

const PLATFORMS = ['ios', 'android'];

function runExpo(cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

function checkBundles(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'phone-build-'));
  try {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    // The Hermes compiler ships no binary for Linux on Arm.
    const bytecodeArguments =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpo([
      'export',
      ...platformArguments,
      ...bytecodeArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    return PLATFORMS.flatMap((platform) => {
      const sourcePaths = readBundleSources(outputDirectory, platform);
      console.log(`${platform} bundle: ${sourcePaths.length} source files`);
      return listBundleViolations(platform, sourcePaths);
    });
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function checkConfig(): string[] {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  return listConfigViolations(config._internal.modResults);
}

const violations = [...checkConfig(), ...checkBundles()];
if (violations.length === 0) {
  console.log('No development code, camera, microphone or background audio.');
} else {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
