// Runs the server and Metro until interrupted. Metro builds while the database is prepared.
import { readFileSync } from 'node:fs';
import os from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import {
  EXPO_ENVIRONMENT,
  getServerEnvironment,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './environment.mjs';
import { buildPreview, fetchOnceListening } from './readiness.mjs';

function findLanAddress() {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (networkInterface) return networkInterface.address;
  console.error("No IPv4 network interface found. Join the phone's network or set LAN_ADDRESS.");
  return process.exit(1);
}

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean' },
    recreate: { type: 'boolean' },
    'no-scheduler': { type: 'boolean' },
  },
});
const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const accounts = JSON.parse(readFileSync(new URL('../accounts.json', import.meta.url)));
const host = options.phone ? (process.env.LAN_ADDRESS ?? findLanAddress()) : '127.0.0.1';
const apiUrl = `http://${host}:${API_PORT}`;
const appUrl = `http://${options.phone ? host : 'localhost'}:${APP_PORT}`;

const asgiModule = options['no-scheduler'] ? 'config.asgi' : 'dev.asgi';
const prepareCommand = `python manage.py prepare_database${options.recreate ? ' --recreate' : ''}`;
const serveCommand = `python -m uvicorn ${asgiModule}:application --host ${host} --port ${API_PORT} --reload --timeout-graceful-shutdown 1 --lifespan off --no-access-log`;
const server = {
  name: 'server',
  command: `${prepareCommand} && exec ${serveCommand}`,
  cwd: SERVER_DIRECTORY,
  env: { ...getServerEnvironment(), PUBLIC_URL: apiUrl },
};
const phoneApp = {
  command: `npx expo start --dev-client --port ${APP_PORT}`,
  env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
};
const browserApp = {
  command: `npx expo start dev --web --localhost --port ${APP_PORT}`,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_URL: apiUrl },
};
const app = { name: 'app', cwd: ROOT_DIRECTORY, ...(options.phone ? phoneApp : browserApp) };

async function announceWhenReady() {
  await Promise.all([
    fetchOnceListening(`${apiUrl}/health`),
    options.phone ? fetchOnceListening(`${appUrl}/status`) : buildPreview(appUrl),
  ]);
  console.log(`
Foyer is ready.

App      ${appUrl}
Server   ${apiUrl}
Console  ${apiUrl}/admin

Demo logins (the code is printed here):
${accounts.map(({ email, description }) => `  ${email.padEnd(20)}${description}`).join('\n')}
`);
}

concurrently([server, app], { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
// Both processes keep running after a failed build, and reload once its cause is fixed.
announceWhenReady().catch((error) => console.error(error.message));
