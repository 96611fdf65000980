// Captures every scene in every variant as screenshots/<scene>/<variant>.png.
import {mkdir, writeFile} from 'node:fs/promises';
import {SCENES} from './scenes';
import {test} from './support/fixtures';
import {waitForStableScreenshot} from './support/waitForStableScreenshot';

const MAX_HEIGHT = 2600;

const VARIANTS = [
  {
    locale: 'ko',
    colorScheme: 'light',
    width: 390,
    height: 844,
    textPercent: 100,
  },
  {
    locale: 'ko',
    colorScheme: 'dark',
    width: 390,
    height: 844,
    textPercent: 100,
  },
  {
    locale: 'en',
    colorScheme: 'light',
    width: 320,
    height: 680,
    textPercent: 100,
  },
  {
    locale: 'ko',
    colorScheme: 'light',
    width: 320,
    height: 680,
    textPercent: 200,
  },
  {
    locale: 'en',
    colorScheme: 'dark',
    width: 390,
    height: 844,
    textPercent: 200,
  },
] as const;

function measureScrollOverflow(elements) {
  const scrollers = elements.filter(
    element =>
      element.checkVisibility() &&
      getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(
    0,
    ...scrollers.map(element => element.scrollHeight - element.clientHeight),
  );
}

for (const {locale, colorScheme, width, height, textPercent} of VARIANTS) {
  const variantName = `${locale}-${colorScheme}-${width}-${textPercent}`;

  test.describe(variantName, () => {
    test.use({
      locale,
      colorScheme,
      viewport: {width, height},
      deviceScaleFactor: 2,
    });

    for (const scene of SCENES) {
      test(scene.name, async ({page, t}) => {
        await page.addInitScript(
          `addEventListener('DOMContentLoaded', () => { document.documentElement.style.fontSize = '${textPercent}%'; })`,
        );
        await scene.open(page, t);
        if (scene.isFullLength) {
          const overflow = await page
            .locator('div:not([aria-hidden=true] *)')
            .evaluateAll(measureScrollOverflow);
          await page.setViewportSize({
            width,
            height: Math.min(height + overflow, MAX_HEIGHT),
          });
        }
        await mkdir(`screenshots/${scene.name}`, {recursive: true});
        await writeFile(
          `screenshots/${scene.name}/${variantName}.png`,
          await waitForStableScreenshot(page),
        );
      });
    }
  });
}
