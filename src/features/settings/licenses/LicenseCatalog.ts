/** Third-party software or a font that ships in the app. */
export interface LicensedWork {
  name: string;
  /** An SPDX expression where one exists. */
  licenseName: string;
  sourceUrl: string;
  licenseText: string;
}

/** The format of `licenses.json`, which `npm run generate-licenses` writes. */
export interface LicenseCatalog {
  works: (Omit<LicensedWork, 'licenseText'> & { textIndex: number })[];
  /** Distinct texts. A blank line separates paragraphs. */
  texts: string[];
}
