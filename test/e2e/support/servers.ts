import type { PlaywrightTestConfig } from '@playwright/test';

const env = process.env;
const shouldReuseServers = env.E2E_REUSE_SERVERS === '1';
const basePort = Number(env.E2E_BASE_PORT ?? 8400);
const apiPort = shouldReuseServers ? (env.API_PORT ?? '8000') : String(basePort);
const metroPort = shouldReuseServers ? (env.RCT_METRO_PORT ?? '8081') : String(basePort + 3);
const databaseName = `keepsight_e2e_${basePort}`;

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const APP_URL = `http://127.0.0.1:${metroPort}`;
export const TIME_ZONE = 'Europe/Berlin';

function getDatabaseUrl(): string {
  const url = new URL(env.TEST_DATABASE_URL ?? 'postgresql:///postgres');
  url.pathname = `/${databaseName}`;
  return url.href;
}

const serverDefaults = { timeout: 180_000, gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 } } as const;

export const webServers: PlaywrightTestConfig['webServer'] = shouldReuseServers
  ? []
  : [
      {
        ...serverDefaults,
        name: 'server',
        command: 'npx --no -- tsx scripts/run-python.ts -m dev --reset --no-seed',
        url: `${API_URL}/health`,
        env: {
          DATABASE_URL: getDatabaseUrl(),
          REDIS_URL: env.TEST_REDIS_URL ?? '',
          REDIS_KEY_PREFIX: databaseName,
          MEDIA_DIRECTORY: '',
          BIND_HOST: '127.0.0.1',
          API_PORT: apiPort,
          GT06_PORT: String(basePort + 1),
          WATCH_PORT: String(basePort + 2),
        },
      },
      {
        ...serverDefaults,
        name: 'metro',
        command: `npx --no -- expo start dev --dev-client --port ${metroPort}`,
        url: `${APP_URL}/status`,
        env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: apiPort },
      },
    ];
