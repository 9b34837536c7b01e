/** Starts the development processes. With --server-only, it leaves out Metro. */
import concurrently from 'concurrently';
import { spawn, spawnSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const {
  DEV_HOST = findLanAddress() ?? '127.0.0.1',
  API_PORT = '8000',
  APP_PORT = '8081',
  SMTP_PORT = '1025',
  DEV_STATE_DIRECTORY = '.state/dev',
  DEV_RESET_DATA,
} = process.env;
const isServerOnly = process.argv.includes('--server-only');
const apiUrl = `http://${DEV_HOST}:${API_PORT}`;
const bindHost = DEV_HOST === '127.0.0.1' ? DEV_HOST : '0.0.0.0';
const env = {
  PUBLIC_URL: apiUrl,
  APP_URL: `${apiUrl}/dev/app/`,
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  APP_PORT,
  DEV_STATE_DIRECTORY,
  ...process.env,
};

function prepareServer() {
  const stateDirectory = path.resolve('server', DEV_STATE_DIRECTORY);
  if (DEV_RESET_DATA === '1') rmSync(stateDirectory, { recursive: true, force: true });
  mkdirSync(stateDirectory, { recursive: true });

  const options = { cwd: 'server', env, stdio: 'inherit', shell: true };
  if (spawnSync('poetry run python -m dev.prepare', options).status !== 0) process.exit(1);
}

function startServerProcesses() {
  const commands = {
    api: `gunicorn dev.wsgi:app --bind ${bindHost}:${API_PORT} --log-level warning ${isServerOnly ? '' : '--reload'}`,
    worker: 'celery --quiet --app dev.worker worker --pool threads --concurrency 4',
    beat: `celery --quiet --app dev.worker beat --schedule ${DEV_STATE_DIRECTORY}/beat-schedule`,
    smtp: `aiosmtpd --nosetuid --listen 127.0.0.1:${SMTP_PORT} --class aiosmtpd.handlers.Mailbox ${DEV_STATE_DIRECTORY}/mailbox`,
  };
  return concurrently(
    Object.entries(commands).map(([name, command]) => ({
      name,
      command: `poetry run ${command}`,
      env,
    })),
    { cwd: 'server', killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
}

prepareServer();
console.log(`
  Browser preview  http://localhost:${APP_PORT}
  Phone (Expo Go)  exp://${DEV_HOST}:${APP_PORT}
  Demo login       dana@example.com, password porchlight-demo
  Demo form        ${apiUrl}/f/maple-cleaning
  Mailbox          ${apiUrl}/dev/mailbox
  Fake Google      ${apiUrl}/dev/google
  Fake billing     ${apiUrl}/dev/billing
`);

const server = startServerProcesses();
// Metro keeps the terminal, which it needs for its QR code and key commands.
const metro = isServerOnly
  ? null
  : spawn('expo', ['start', '--port', APP_PORT, 'dev'], { env, stdio: 'inherit' });
metro?.on('exit', () => server.commands.forEach((command) => command.kill()));

await server.result.catch(() => (process.exitCode = metro?.exitCode ?? 1));
metro?.kill();
