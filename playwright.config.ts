import {defineConfig} from '@playwright/test';
import {findChromium, PHONE_VIEWPORT} from './dev/automation/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const viteOptions = '--config dev/vite.config.mts --mode test --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: {timeout: 40_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    port,
    timeout: 180_000,
    // Keeps React's development warnings, and overrides the providers in .env.
    env: {
      NODE_ENV: 'development',
      IMAGERY_URL_TEMPLATE: '',
      ROUTE_SERVER_URL: '',
    },
  },
});
