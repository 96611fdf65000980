import {
  fetchApiJson,
  getCards,
  openLoadedList,
  openOnboardedApp,
  pressButton,
  publishAnnouncement,
  setAirplaneMode,
} from './support/app';
import {expect, test} from './support/fixtures';
import {REGION_CODES, SAMPLE_TITLES} from './support/samples';

// Tall enough for the virtualized list to render every card.
const TALL_VIEWPORT = {width: 390, height: 2400};

// At any hour, the date in at least one of the last two zones differs from Korea's.
for (const timezoneId of [
  'Asia/Seoul',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId, viewport: TALL_VIEWPORT});

    test('acceptance 2: every card lists Suwon when only Suwon is selected', async ({
      page,
      request,
    }) => {
      const {items} = await fetchApiJson(request, '/announcements');
      const suwonCount = items.filter(({regions}) =>
        regions.includes(REGION_CODES.suwon),
      ).length;
      await openOnboardedApp(page);

      await pressButton(page, 'Region: All regions');
      await page.getByRole('checkbox', {name: 'Suwon'}).click();
      await pressButton(page, `Show ${suwonCount} results`);

      await expect(getCards(page)).toHaveText(
        Array(suwonCount).fill(/Suwon|All of Gyeonggi|Check region/),
      );
    });

    test('acceptance 3: an announcement that ended yesterday is Closed and sorts last', async ({
      page,
      request,
    }) => {
      const {items} = await fetchApiJson(request, '/announcements');

      await openOnboardedApp(page);

      await expect(getCards(page)).toHaveCount(items.length);
      const cardTexts = await getCards(page).allTextContents();
      const endedIndex = cardTexts.findIndex(text =>
        text.includes(SAMPLE_TITLES.closedYesterday),
      );
      expect(cardTexts[endedIndex]).toMatch(/^Closed/);
      expect(endedIndex).toBeGreaterThan(
        cardTexts.findLastIndex(text => /^(Open|Upcoming)/.test(text)),
      );
    });
  });
}

test('shows the cached list with the offline bar after an offline restart', async ({
  page,
}) => {
  await openLoadedList(page);
  await setAirplaneMode(page, true);

  await page.reload();

  await expect(page.getByText(/^Offline – last updated/)).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
});

test('scrolls to a live announcement when its pill is pressed', async ({
  page,
}) => {
  await openLoadedList(page);
  const {title} = await publishAnnouncement(page);

  await pressButton(page, '1 new announcement');

  await expect(page.getByText(title)).toBeInViewport();
});
