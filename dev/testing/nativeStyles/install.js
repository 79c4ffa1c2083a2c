// Resolves `className` to native styles as a phone does. NativeWind leaves this out under Jest.

import 'react-native-css-interop/dist/runtime/components';

import { readFileSync } from 'node:fs';

import { StyleSheet } from 'nativewind';

// NativeWind logs this when a class that is added later makes it remount the component.
const REMOUNT_WARNING_PREFIX = 'CssInterop upgrade warning';

StyleSheet.registerCompiled(JSON.parse(readFileSync(process.env.NATIVE_STYLES_PATH, 'utf8')));

const logMessage = console.log;
console.log = (message, ...details) => {
  if (String(message).startsWith(REMOUNT_WARNING_PREFIX)) throw new Error(message);
  logMessage(message, ...details);
};
