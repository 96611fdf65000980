import {openLoadedList, pressButton, setTextSize} from './support/app';
import {launchDetail} from './support/detail';
import {expect, test} from './support/fixtures';
import {SAMPLE_TITLES} from './support/samples';

test.use({viewport: {width: 320, height: 680}});

async function countDistinctValues(locator, property: 'width' | 'top') {
  const values = await locator.evaluateAll(
    (elements, name) =>
      elements.map(element =>
        Math.round(element.getBoundingClientRect()[name]),
      ),
    property,
  );
  return new Set(values).size;
}

for (const textPercent of [100, 200]) {
  test(`gives every region chip the same width with ${textPercent}% text`, async ({
    page,
  }) => {
    await page.goto('/');
    await setTextSize(page, textPercent);

    await pressButton(page, 'Get started');

    await expect
      .poll(() => countDistinctValues(page.getByRole('checkbox'), 'width'))
      .toBe(1);
  });
}

test('keeps the status filter on one row', async ({page}) => {
  await openLoadedList(page);

  expect(await countDistinctValues(page.getByRole('radio'), 'top')).toBe(1);
});

test('labels the deposit of each supply row with 200% text', async ({page}) => {
  await launchDetail(page, SAMPLE_TITLES.closingToday);

  await setTextSize(page, 200);

  await expect(page.getByTestId('announcement-detail')).toContainText(
    'Deposit2,500만원',
  );
});
