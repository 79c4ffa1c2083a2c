// Set API_PORT and APP_PORT to the ports of a running `npm run dev` to test against it.
const API_PORT = process.env.API_PORT ?? '8010';
const APP_PORT = process.env.APP_PORT ?? '8091';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///foyer');
databaseUrl.pathname += '_e2e';

module.exports = {
  API_PORT,
  APP_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://localhost:${APP_PORT}`,
  DATABASE_URL: databaseUrl.href,
};
