// Builds the production entry to Hermes bytecode, and fails if a bundle contains dev/ code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY, runCommand } from './environment.mjs';

const MAX_BYTECODE_BYTES = 7_500_000;

function exportBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  runCommand(
    [
      'npx',
      'expo',
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      env: EXPO_ENVIRONMENT,
    },
  );
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return path.join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc')),
  );
}

function checkBundle(platform, bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  if (!ownSources.some((source) => source.endsWith('createNativeServices.js'))) {
    throw new Error(`The bundle for platform=${platform} lacks the production services.`);
  }
  const devSources = ownSources.filter((source) => /^\/?(dev|e2e)\/|\.test\.js$/.test(source));
  if (devSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains ${devSources.join(', ')}.`);
  }
  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${size} bytes of bytecode from ${sources.length} modules, none in dev/`,
  );
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`size=${size} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}.`);
}

for (const platform of ['android', 'ios']) checkBundle(platform, exportBundle(platform));
