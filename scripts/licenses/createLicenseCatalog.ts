import type { LicenseCatalog } from '../../src/features/settings/licenses/LicenseCatalog';
import { listEmbeddedWorks } from './listEmbeddedWorks';
import { listPackageWorks } from './listPackageWorks';

/** Joins hard-wrapped lines and drops ruler lines, so that paragraphs wrap at a phone's width. */
export function unwrapParagraphs(text: string): string {
  return text
    .replace(/^\s*[-=*_]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function compareNames(first: { name: string }, second: { name: string }): number {
  return first.name.replace('@', '').localeCompare(second.name.replace('@', ''), 'en');
}

/** Reads the installed packages of the project in the working directory. */
export function createLicenseCatalog(): LicenseCatalog {
  const works = [...listEmbeddedWorks(), ...listPackageWorks(process.cwd())]
    .map((work) => ({ ...work, licenseText: unwrapParagraphs(work.licenseText) }))
    .sort(compareNames);
  const texts = [...new Set(works.map(({ licenseText }) => licenseText))];
  return {
    works: works.map(({ licenseText, ...work }) => ({
      ...work,
      textIndex: texts.indexOf(licenseText),
    })),
    texts,
  };
}
