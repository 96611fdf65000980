import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';
import {API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL} from './e2e/support/urls';
import {findPythonExecutable, SERVER_DIRECTORY} from './scripts/paths';

// With an explicit E2E_PORT, servers that already listen there are used as they are.
const reuseExistingServer = process.env.E2E_PORT !== undefined;
const viteArguments = `dev/preview --outDir ../../build/preview-${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  reporter: 'list',
  // Tests share one server, and some publish announcements that every open page would receive.
  workers: 1,
  // That report only recommends more workers.
  reportSlowTests: null,
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, Chromium's GPU emulation is much slower than its software rasterizer.
      // Phones draw text without hinting.
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    {name: 'setup', testMatch: 'server.setup.ts'},
    {name: 'e2e', testMatch: '*.spec.ts', dependencies: ['setup']},
    {name: 'screenshots', testMatch: 'screenshots.ts', dependencies: ['setup']},
  ],
  webServer: [
    {
      command: `"${findPythonExecutable()}" -m dev --port ${API_PORT} --temporary-database`,
      cwd: SERVER_DIRECTORY,
      url: `${API_URL}/health`,
      reuseExistingServer,
      timeout: 180_000,
      // Lets the server drop its temporary database.
      gracefulShutdown: {signal: 'SIGTERM', timeout: 20_000},
    },
    {
      command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments} --port ${PREVIEW_PORT}`,
      env: {VITE_API_PORT: String(API_PORT)},
      url: PREVIEW_URL,
      reuseExistingServer,
      timeout: 300_000,
    },
  ],
});
