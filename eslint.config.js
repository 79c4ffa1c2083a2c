const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  ['app'],
  ['src/shell'],
  ['src/features'],
  ['src/components'],
  ['src/lib'],
  ['src/theme', 'src/i18n'],
  ['src/services'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers in docs/architecture.md.',
}));

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features navigate by route and invalidate by query key; they share no imports.',
}));

const entryPointZones = [
  { target: ['app', 'src', 'index.js'], from: 'dev', message: 'Only tests import dev/.' },
  {
    target: LAYERS.slice(0, -1).flat(),
    from: 'src/services/native',
    message: 'Only index.js imports native adapters; call useServices().',
  },
];

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'server/.venv/', 'server/var/', '**/*.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
      // Metro does not tree-shake, so these package roots would bundle every export.
      'no-restricted-imports': [
        'error',
        'date-fns',
        '@expo/vector-icons',
        '@expo-google-fonts/manrope',
        {
          name: '@tanstack/react-query',
          importNames: ['useMutation'],
          message: 'A double tap would send twice; use useApiMutation or useDeduplicatedMutation.',
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        ...['formatRange', 'toSorted', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
        {
          object: 'router',
          property: 'push',
          message: 'A double tap pushes the screen twice; use router.navigate.',
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['server/foyer/richtext/static/**'],
    // The page's import map resolves this module.
    settings: { 'import/core-modules': ['django-prose-editor/editor'] },
  },
  {
    files: ['**/*.config.js', 'dev/scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['src/**/*.test.js'],
    ignores: ['src/services/native/**', '**/*.platform.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Platform'],
          message: 'Name the file *.platform.test.js, so that Jest also runs it as iOS.',
        },
      ],
    },
  },
]);
