import {
  expectHeading,
  getCards,
  openLoadedList,
  openTab,
  pressButton,
  publishAnnouncement,
} from './support/app';
import {expect, test} from './support/fixtures';
import {listPushedIds, openAppWithAlerts} from './support/push';
import {REGION_CODES} from './support/samples';
import {API_URL} from './support/urls';

function getBanner(page) {
  return page.getByRole('region', {name: 'New announcement alert'});
}

test('acceptance 4: a matching announcement sends one push, and tapping it opens Detail', async ({
  page,
}) => {
  await openAppWithAlerts(page, {supplyTypes: ['happy'], quietHours: false});

  const {announcementId, title} = await publishAnnouncement(page, {
    supplyType: 'happy',
  });
  await getBanner(page).getByRole('button', {name: title}).click();

  await expectHeading(page, title);
  expect(await listPushedIds(page)).toEqual([announcementId]);
});

test('acceptance 5: a national rental sends no push to a device that follows jeonse only', async ({
  page,
}) => {
  await openAppWithAlerts(page, {supplyTypes: ['jeonse'], quietHours: false});

  await publishAnnouncement(page, {supplyType: 'national'});
  // A push for the first announcement would arrive no later than this one's.
  const jeonse = await publishAnnouncement(page, {supplyType: 'jeonse'});

  await expect(getBanner(page)).toContainText(jeonse.title);
  expect(await listPushedIds(page)).toEqual([jeonse.announcementId]);
});

test('returns to the list from a Detail that a push opened over another tab', async ({
  page,
}) => {
  await openAppWithAlerts(page, {quietHours: false});
  await openTab(page, 'Settings');
  const {title} = await publishAnnouncement(page);
  await getBanner(page).getByRole('button', {name: title}).click();

  await pressButton(page, 'Back');

  await expectHeading(page, 'Announcements');
});

test('lists an announcement that was posted while the app was closed as unread', async ({
  page,
}) => {
  await openLoadedList(page, {regions: [REGION_CODES.hanam]});
  // Any other page closes the app, but the init script cannot use localStorage on about:blank.
  await page.goto(`${API_URL}/health`);
  const {title} = await publishAnnouncement(page, {
    regionCode: REGION_CODES.hanam,
  });

  await page.goto('/');
  await pressButton(page, 'Alerts, 1 unread');

  await expect(getCards(page).first()).toContainText(title);
});
