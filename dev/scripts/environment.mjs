import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

// Expo's commands then need neither an account nor the internet.
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Returns the variables that run the server's tools under development settings. */
export function getServerEnvironment() {
  const binDirectory = path.join(SERVER_DIRECTORY, '.venv', 'bin');
  if (!existsSync(binDirectory)) {
    console.error('server/.venv is missing. Create it with: poetry -C server install');
    process.exit(1);
  }
  return {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PATH: binDirectory + path.delimiter + process.env.PATH,
  };
}

/** Runs a command to completion, and exits with its status if it fails. */
export function runCommand([command, ...args], { cwd = ROOT_DIRECTORY, env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export function runServerCommand(commandLine) {
  runCommand(commandLine, { cwd: SERVER_DIRECTORY, env: getServerEnvironment() });
}
