// Collects drizzle-kit's .sql files into one JSON array, which Metro, Jest and tsx all import.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

const scripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.join(''),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);
