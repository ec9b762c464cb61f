import { defineConfig } from '@playwright/test';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  buildDatabaseUrl,
  findChromium,
  ROOT_DIRECTORY,
  WEB_PORT,
  WEB_URL,
} from './support/environment';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'audit', testDir: 'audit', timeout: 240_000 },
    { name: 'screenshots', testDir: 'screenshots' },
    { name: 'storage-fixture', testDir: 'storage-fixture' },
    { name: 'benchmarks', testDir: 'benchmarks', fullyParallel: false },
  ],
  webServer: [
    {
      command: '.venv/bin/python -m dev',
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: { PORT: String(API_PORT), DATABASE_URL: buildDatabaseUrl() },
      url: `${API_URL}/health`,
      timeout: 300_000,
      stderr: 'ignore',
    },
    {
      command: `npx sirv dev/dist --single --etag --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
      cwd: ROOT_DIRECTORY,
      url: WEB_URL,
    },
  ],
});
