import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './src/storage/database/schema.ts',
  out: './src/storage/migrations',
});
