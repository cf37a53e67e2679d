import { test, type Page } from '@playwright/test';

const SETTLE_TIME_MS = 450;
/** Chromium sends wheel events that are under 500 ms apart to the first one's target. */
const SCROLL_GESTURE_MS = 600;

/** Saves the app without the dev bar as screenshots/<size>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  const size = test.info().project.name.replace('screenshots-', '');
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.getByTestId('app').screenshot({ path: `screenshots/${size}/${name}.png` });
}

/** Scrolls the list or sheet in the lower half of the screen. */
export async function scrollContent(page: Page, distance: number) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.7);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SCROLL_GESTURE_MS);
}
