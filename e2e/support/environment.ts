const {
  E2E_PORT = '8100',
  DATABASE_URL = 'postgresql://127.0.0.1',
  REDIS_URL = 'redis://127.0.0.1:6379',
} = process.env;
const firstPort = Number(E2E_PORT);

function replaceDatabase(serverUrl: string, database: string) {
  const url = new URL(serverUrl);
  url.pathname = `/${database}`;
  return url.href;
}

/** Runs the development server on its own ports and databases, which are reset on each run. */
export const SERVER_ENVIRONMENT = {
  DEV_HOST: '127.0.0.1',
  API_PORT: String(firstPort),
  APP_PORT: String(firstPort + 1),
  SMTP_PORT: String(firstPort + 2),
  DATABASE_URL: replaceDatabase(DATABASE_URL, 'porchlight_e2e'),
  REDIS_URL: replaceDatabase(REDIS_URL, '14'),
  DEV_STATE_DIRECTORY: '.state/e2e',
  DEV_RESET_DATA: '1',
  // Lets each test present its own client address to the rate limits.
  TRUSTED_PROXY_COUNT: '1',
};

export const API_URL = `http://127.0.0.1:${SERVER_ENVIRONMENT.API_PORT}`;
export const APP_URL = `http://localhost:${SERVER_ENVIRONMENT.APP_PORT}`;
