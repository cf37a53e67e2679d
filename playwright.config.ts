import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, type Project } from '@playwright/test';
import { API_SERVERS } from './e2e/support/apiServer';

const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8190);
const DEV_BAR_HEIGHT = 28;

function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
}

function createProject(name: string, testDir: string, width: number, height: number): Project {
  return { name, testDir, use: { viewport: { width, height: height + DEV_BAR_HEIGHT } } };
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    isMobile: true,
    hasTouch: true,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    createProject('flows', 'e2e/flows', 390, 844),
    createProject('bench', 'e2e/bench', 390, 844),
    createProject('screenshots-390', 'e2e/screenshots', 390, 844),
    createProject('screenshots-320', 'e2e/screenshots', 320, 640),
  ],
  webServer: [
    {
      command: `npx expo export --platform web --no-minify && npx expo serve --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      port: PREVIEW_PORT,
      timeout: 600_000,
    },
    ...API_SERVERS,
  ],
});
