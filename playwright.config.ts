import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import { getChromiumLaunchOptions } from './scripts/chromium'

const MAX_WORKER_COUNT = 4
const port = Number(process.env.PREVIEW_PORT ?? 8190)

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'capture_screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${port}`, port },
})
