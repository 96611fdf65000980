// Captures each scene as screenshots/<scene>/<language>-<theme>-<width>-<text percent>.png.
import {mkdir, writeFile} from 'node:fs/promises';
import {SCENES} from './scenes';
import {setTextSize} from './support/app';
import {test} from './support/fixtures';
import {waitForStableScreenshot} from './support/waitForStableScreenshot';

const LARGE_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 680};
const MAX_HEIGHT = 2600;

const VARIANTS_BY_LOCALE = {
  ko: [
    {colorScheme: 'light', viewport: LARGE_PHONE, textPercent: 100},
    {colorScheme: 'dark', viewport: LARGE_PHONE, textPercent: 100},
    {colorScheme: 'light', viewport: SMALL_PHONE, textPercent: 200},
  ],
  en: [
    {colorScheme: 'light', viewport: SMALL_PHONE, textPercent: 100},
    {colorScheme: 'dark', viewport: LARGE_PHONE, textPercent: 200},
  ],
};

async function applyVariant(page, {colorScheme, viewport, textPercent}) {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  await setTextSize(page, textPercent);
}

async function extendViewportToContent(page) {
  const overflows = await page
    .locator('div:not([aria-hidden=true], [aria-hidden=true] *)')
    .evaluateAll(elements =>
      elements
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    );
  const {width, height} = page.viewportSize();
  await page.setViewportSize({
    width,
    height: Math.min(height + Math.max(0, ...overflows), MAX_HEIGHT),
  });
}

for (const [locale, variants] of Object.entries(VARIANTS_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({
      locale,
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    });

    for (const scene of SCENES) {
      test(scene.name, async ({page, t}) => {
        await scene.open(page, t);
        await mkdir(`screenshots/${scene.name}`, {recursive: true});

        for (const variant of variants) {
          await applyVariant(page, variant);
          if (scene.isFullLength) {
            await extendViewportToContent(page);
          }
          await scene
            .getScrollTarget?.(page, t)
            .evaluate(element => element.scrollIntoView({block: 'center'}));
          const fileName = [
            locale,
            variant.colorScheme,
            variant.viewport.width,
            variant.textPercent,
          ].join('-');
          await writeFile(
            `screenshots/${scene.name}/${fileName}.png`,
            await waitForStableScreenshot(page),
          );
        }
      });
    }
  });
}
