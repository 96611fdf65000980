import {fireEvent, screen} from '@testing-library/react-native';
import {expectCardTitles, launchList} from '../../../test/announcementList';
import {launchApp, quitApp} from '../../../test/app';
import {returnToForeground, server, setKoreanTime} from '../../../test/device';
import {buildAnnouncement, buildUnitPrice} from '../../../test/factories';
import {pressControl} from '../../../test/press';

const POSTED_THIS_MORNING = '2027-01-13T00:30:00Z';

it('acceptance 3: an announcement that ended yesterday is Closed and sorts last', async () => {
  // In UTC it is still January 12.
  setKoreanTime('2027-01-13T00:00');

  await launchList([
    buildAnnouncement({
      id: 'gh-1',
      title: '어제 끝난 공고',
      applyEnd: '2027-01-12',
    }),
    buildAnnouncement({
      id: 'gh-2',
      title: '예정 공고',
      applyStart: '2027-01-14',
    }),
    buildAnnouncement({id: 'gh-3', title: '접수 공고'}),
  ]);

  expectCardTitles(['접수 공고', '예정 공고', '어제 끝난 공고']);
  expect(screen.getAllByTestId('announcement-card')[2]).toHaveTextContent(
    /^Closed/,
  );
});

it('recomputes the status on return to the foreground', async () => {
  await launchList([buildAnnouncement({applyEnd: '2027-01-13'})]);
  setKoreanTime('2027-01-14T07:00');

  await returnToForeground();

  expect(screen.getByTestId('announcement-card')).toHaveTextContent(/^Closed/);
});

it('shows the deposit and rent of the cheapest row', async () => {
  await launchList([buildAnnouncement({lowestPrices: [buildUnitPrice()]})]);

  expect(screen.getByTestId('announcement-card')).toHaveTextContent(
    /Deposit2,500만원~Rent11\.8만원~$/,
  );
});

it.each([
  ['Corrected', {isCorrected: true}],
  ['Closed early', {sourceStatus: 'closed'}],
  ['Cancelled', {sourceStatus: 'cancelled'}],
])('shows the badge %s', async (label, overrides) => {
  await launchList([buildAnnouncement(overrides)]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

describe('the new dot', () => {
  it('marks only what was posted after the last list view', async () => {
    await launchList([buildAnnouncement({postedAt: POSTED_THIS_MORNING})]);
    await quitApp();
    server.saveAnnouncements([
      buildAnnouncement({
        id: 'gh-2',
        title: '오후 공고',
        postedAt: '2027-01-13T05:00:00Z',
      }),
    ]);
    setKoreanTime('2027-01-13T15:00');

    await launchApp();

    await screen.findByText('오후 공고');
    expect(screen.getAllByLabelText('New')).toHaveLength(1);
  });

  it('leaves only the opened announcement during a visit', async () => {
    await launchList([
      buildAnnouncement({
        id: 'gh-1',
        title: '읽을 공고',
        postedAt: POSTED_THIS_MORNING,
      }),
      buildAnnouncement({id: 'gh-2', postedAt: POSTED_THIS_MORNING}),
    ]);

    fireEvent.press(screen.getByText('읽을 공고'));
    fireEvent.press(await screen.findByRole('button', {name: 'Back'}));

    expect(screen.getAllByLabelText('New')).toHaveLength(1);
  });

  it('disappears after the user leaves the tab', async () => {
    await launchList([buildAnnouncement({postedAt: POSTED_THIS_MORNING})]);

    pressControl('tab', 'Settings');
    pressControl('tab', 'Announcements');

    expect(screen.queryByLabelText('New')).toBeNull();
  });
});

it.each([
  [7, 0],
  [8, 1],
])('shows %d cards with %d ad banners', async (cardCount, expectedAdCount) => {
  server.handleGet('/ads', () => ({
    items: [
      {
        id: 'ad-1',
        advertiser: '이사',
        headline: '견적',
        description: '비교',
        url: 'https://ad.test',
      },
    ],
  }));
  const announcements = Array.from({length: 9}, (_, index) =>
    buildAnnouncement({
      id: `gh-${index}`,
      supplyType: index < cardCount ? 'happy' : 'national',
    }),
  );
  await launchList(announcements);
  await screen.findByText('Ad');

  pressControl('checkbox', 'Happy housing');

  expect(screen.queryAllByText('Ad')).toHaveLength(expectedAdCount);
});
