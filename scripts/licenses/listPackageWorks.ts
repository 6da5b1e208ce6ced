import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { LicensedWork } from '../../src/features/settings/licenses/LicenseCatalog';
import { getStandardLicenseText } from './getStandardLicenseText';

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Production dependencies of Expo and React Native that run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^@expo\/(cli|config.*|env|fingerprint|(image|require)-utils|local-build.*|metro(-config)?)$/,
  /^expo-modules-(autolinking|cli)$/,
  /^@react-native\/(codegen|community-cli-plugin)$/,
  /^(@babel\/(?!runtime).*|babel-.*|@types\/.*|metro-source-map|react-devtools-core|yargs)$/,
];
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
/** These packages name no author and leave the license file at their repository's root. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-|hermes-|(client|server)-only)/;

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** `require.resolve` fails for a package whose `exports` omit package.json. */
function findDependencyDirectory(parentDirectory: string, name: string): string {
  const directory = createRequire(path.join(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find(existsSync);
  if (directory === undefined) throw new Error(`${name} is not installed for ${parentDirectory}`);
  return directory;
}

function listDependencyDirectories(directory: string): string[] {
  return Object.keys(readManifest(directory).dependencies ?? {})
    .filter((name) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name)))
    .map((name) => findDependencyDirectory(directory, name));
}

function getCopyrightHolder({ name, author }: PackageManifest): string {
  if (META_PACKAGE_PATTERN.test(name)) return 'Meta Platforms, Inc. and affiliates.';
  if (author === undefined) return `the authors of ${name}`;
  return typeof author === 'string' ? author : author.name;
}

function readPackageWork(directory: string): LicensedWork {
  const manifest = readManifest(directory);
  const fileTexts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  return {
    name: manifest.name,
    licenseName: manifest.license,
    sourceUrl: `https://www.npmjs.com/package/${manifest.name}`,
    licenseText:
      fileTexts.length > 0
        ? fileTexts.join('\n\n')
        : getStandardLicenseText(manifest.license, `Copyright (c) ${getCopyrightHolder(manifest)}`),
  };
}

/** Lists the production dependencies of the project, direct and transitive, once for each name. */
export function listPackageWorks(projectDirectory: string): LicensedWork[] {
  const directories = new Set(listDependencyDirectories(projectDirectory));
  // A Set iterator also visits the entries that are added during the loop.
  for (const directory of directories) {
    listDependencyDirectories(directory).forEach((dependency) => directories.add(dependency));
  }
  const works = [...directories].map(readPackageWork);
  return [...new Map(works.map((work) => [work.name, work])).values()];
}
