import { defineConfig } from '@playwright/test';
import { findChromium } from './tests/e2e/support/findChromium';

const PORT = 5174;
const VITE_OPTIONS = '--config dev/preview/vite.config.mjs --mode development --logLevel error';

/** Set PREVIEW_URL to test a preview that is already running. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: 'build/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  // The Firestore emulator can lose a listener's update; see docs/firebase.md.
  retries: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  // A static build, since the dev server reloads the page when it discovers a dependency.
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT}`,
        // Keeps React's warnings in the build.
        env: { NODE_ENV: 'development' },
        url: baseURL,
        timeout: 300_000,
      },
});
