// Writes server/openapi.json and the app's types from it. With --check, fails if either is stale.
import { mkdtempSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runCommand, runServerCommand, SERVER_DIRECTORY } from './environment.mjs';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const isCheck = process.argv.includes('--check');
const outputPath = isCheck
  ? path.join(mkdtempSync(path.join(os.tmpdir(), 'foyer-')), 'openapi.json')
  : SCHEMA_PATH;

runServerCommand([
  ...'python manage.py spectacular --format openapi-json --validate --fail-on-warn --file'.split(
    ' ',
  ),
  outputPath,
]);
if (!readFileSync(outputPath).equals(readFileSync(SCHEMA_PATH))) {
  console.error('server/openapi.json is stale. Run: npm run generate:api');
  process.exit(1);
}
runCommand([
  'npx',
  'openapi-typescript',
  SCHEMA_PATH,
  '--output',
  'src/lib/api/schema.d.ts',
  ...(isCheck ? ['--check'] : []),
]);
