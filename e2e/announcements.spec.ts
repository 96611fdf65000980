import {
  getCards,
  openOnboardedApp,
  publishAnnouncement,
  setAirplaneMode,
} from './support/app';
import {expect, test} from './support/fixtures';
import {API_URL} from './support/urls';

// Tall enough for the virtualized list to render every card.
const TALL_VIEWPORT = {width: 390, height: 2400};
const SAMPLE_ENDED_YESTERDAY = 'gh-9115';

async function fetchAnnouncements(request) {
  const {items} = await (await request.get(`${API_URL}/announcements`)).json();
  return items;
}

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
      const announcements = await fetchAnnouncements(request);
      const suwonCount = announcements.filter(({regions}) =>
        regions.includes('41110'),
      ).length;
      await openOnboardedApp(page);

      await page.getByRole('button', {name: 'Region: All regions'}).click();
      await page.getByRole('checkbox', {name: 'Suwon'}).click();
      await page
        .getByRole('button', {name: `Show ${suwonCount} results`})
        .click();

      await expect(getCards(page)).toHaveText(
        Array(suwonCount).fill(/Suwon|All of Gyeonggi|Check region/),
      );
    });

    test('acceptance 3: an announcement that ended yesterday is Closed and sorts last', async ({
      page,
      request,
    }) => {
      const announcements = await fetchAnnouncements(request);
      const {title} = announcements.find(
        ({id}) => id === SAMPLE_ENDED_YESTERDAY,
      );

      await openOnboardedApp(page);

      await expect(getCards(page)).toHaveCount(announcements.length);
      const cardTexts = await getCards(page).allTextContents();
      const endedIndex = cardTexts.findIndex(text => text.includes(title));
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
  await openOnboardedApp(page);
  await expect(getCards(page).first()).toBeVisible();
  await setAirplaneMode(page, true);

  await page.reload();

  await expect(page.getByText(/^Offline – last updated/)).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
});

test('scrolls to a live announcement when its pill is pressed', async ({
  page,
}) => {
  await openOnboardedApp(page);
  await expect(getCards(page).first()).toBeVisible();
  const {title} = await publishAnnouncement(page, {
    title: `수원 ${Date.now()} 행복주택 입주자 모집공고`,
  });

  await page.getByRole('button', {name: '1 new announcement'}).click();

  await expect(page.getByText(title)).toBeInViewport();
});
