import type { LicensedWork } from './LicenseCatalog';
import catalog from './licenses.json';

export const LICENSED_WORKS: readonly LicensedWork[] = catalog.works.map(
  ({ textIndex, ...work }) => ({ ...work, licenseText: catalog.texts[textIndex] }),
);
