// Builds the production entry to Hermes bytecode, and checks each bundle's contents and size.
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
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  if (!ownSources.some((source) => source.endsWith('createNativeServices.js'))) {
    throw new Error(`The bundle for platform=${platform} lacks the production services.`);
  }
  const styleSheet =
    sourcesContent[sources.findIndex((source) => source.endsWith(`.cache/${platform}.js`))];
  if (!styleSheet?.includes('bg-background')) {
    throw new Error(`The bundle for platform=${platform} lacks NativeWind's compiled styles.`);
  }
  const devSources = ownSources.filter((source) => /^\/?(dev|e2e)\/|\.test\.js$/.test(source));
  // React Native Firebase installs the whole Firebase web SDK, Analytics included.
  const analyticsSources = sources.filter((source) => source.includes('analytics'));
  const forbiddenSources = [...devSources, ...analyticsSources];
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains ${forbiddenSources.join(', ')}.`);
  }
  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${size} bytes of bytecode from ${sources.length} modules, none in dev/`,
  );
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`size=${size} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}.`);
}

for (const platform of ['android', 'ios']) checkBundle(platform, exportBundle(platform));
