const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { compileNativeStyles } = require('./compile');

/** Compiles the styles once per run, for Android, which runs every screen test. */
module.exports = function writeNativeStyles({ rootDir }) {
  const outputPath = path.join(rootDir, '.expo/nativeStyles.json');
  // The rename keeps a concurrent run from reading a partial file.
  const temporaryPath = `${outputPath}.${process.pid}`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(compileNativeStyles('android')));
  renameSync(temporaryPath, outputPath);
  process.env.NATIVE_STYLES_PATH = outputPath;
};
