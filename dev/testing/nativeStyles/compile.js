const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const nativeWindOptions = require('../../../nativewind.config');

/** Runs Tailwind and NativeWind's compiler for `platform`, as Metro does. */
function compileNativeStyles(platform) {
  const { input, configPath } = nativeWindOptions;
  const tailwindArguments = ['--input', input, '--config', configPath, '--no-autoprefixer'];
  const css = execFileSync('npx', ['--no', '--', 'tailwindcss', ...tailwindArguments], {
    cwd: path.dirname(configPath),
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: 'pipe',
  });
  return cssToReactNativeRuntime(css, nativeWindOptions);
}

module.exports = { compileNativeStyles };
