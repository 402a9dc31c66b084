import { defineConfig } from '@playwright/test'
import { LAUNCH_OPTIONS } from './e2e/support/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildFirst.js',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 }
})
