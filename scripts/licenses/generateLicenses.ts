import { writeFileSync } from 'node:fs';

import { createLicenseCatalog } from './createLicenseCatalog';

writeFileSync(
  'src/features/settings/licenses/licenses.json',
  `${JSON.stringify(createLicenseCatalog(), null, 2)}\n`,
);
