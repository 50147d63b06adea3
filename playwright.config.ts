import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from './e2e/support/chromium';
import { PORT_OFFSET, PREVIEW_URL, SERVER_URL } from './e2e/support/urls';

const VITE_CONFIG = '--config dev/preview/vite.config.mts';
const STARTUP_TIMEOUT_MS = 300_000;
const serverEnvironment = { HOST: '127.0.0.1', PORT_OFFSET: String(PORT_OFFSET) };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    hasTouch: true,
    locale: 'en-NZ',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/scenes',
      testMatch: '*.scenes.ts',
      timeout: 120_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.benchmark.ts', timeout: 300_000 },
  ],
  webServer: [
    {
      command: 'npm run --silent dev -- --reset',
      cwd: 'server',
      env: { ...serverEnvironment, DEV_DATABASE_NAME: `punnet_e2e_${PORT_OFFSET}` },
      url: `${SERVER_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG}`,
      env: serverEnvironment,
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
