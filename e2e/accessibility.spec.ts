import AxeBuilder from '@axe-core/playwright';
import {SCENES} from './scenes';
import {expect, test} from './support/fixtures';
import {waitForStableScreenshot} from './support/waitForStableScreenshot';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({locale: 'ko'});

for (const scene of SCENES) {
  test(`${scene.name} has no WCAG violations`, async ({page, t}) => {
    await scene.open(page, t);
    await scene.getScrollTarget?.(page, t).scrollIntoViewIfNeeded();
    await waitForStableScreenshot(page);

    const {violations} = await new AxeBuilder({page})
      .withTags(WCAG_TAGS)
      .analyze();

    expect(
      violations.flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html}`),
      ),
    ).toEqual([]);
  });
}
