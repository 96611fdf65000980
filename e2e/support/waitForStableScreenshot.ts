import type {Page} from '@playwright/test';

/** Resolves when two consecutive screenshots are equal, and returns the last. */
export async function waitForStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate('document.fonts.ready');
  let previous = Buffer.alloc(0);
  let current = await page.screenshot({animations: 'disabled'});
  while (!current.equals(previous)) {
    previous = current;
    current = await page.screenshot({animations: 'disabled'});
  }
  return current;
}
