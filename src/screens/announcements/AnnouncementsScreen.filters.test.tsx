import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {expectCardTitles, launchList} from '../../../test/announcementList';
import {restartApp} from '../../../test/app';
import {buildAnnouncement, HANAM, SUWON, YONGIN} from '../../../test/factories';
import {pressButton, pressControl, selectOption} from '../../../test/press';

const ANNOUNCEMENTS = [
  buildAnnouncement({id: 'gh-1', title: '광교 행복주택', regions: [SUWON]}),
  buildAnnouncement({
    id: 'gh-2',
    title: '미사 국민임대',
    regions: [HANAM],
    supplyType: 'national',
  }),
  buildAnnouncement({
    id: 'gh-3',
    title: '남부 매입임대',
    regions: [YONGIN, SUWON],
    supplyType: 'purchased',
    applyEnd: '2027-01-12',
  }),
];

function toggleChip(name) {
  pressControl('checkbox', name);
}

it('acceptance 2: every card lists Suwon when only Suwon is selected', async () => {
  await launchList(ANNOUNCEMENTS);

  pressButton('Region: All regions');
  toggleChip('Suwon');
  pressButton('Show 2 results');

  const cards = screen.getAllByTestId('announcement-card');
  expect(cards).toHaveLength(2);
  cards.forEach(card => expect(card).toHaveTextContent(/Suwon/));
});

it('filters by supply type', async () => {
  await launchList(ANNOUNCEMENTS);

  toggleChip('National rental');

  expectCardTitles(['미사 국민임대']);
});

it('filters by status', async () => {
  await launchList(ANNOUNCEMENTS);

  selectOption('Closed 1');

  expectCardTitles(['남부 매입임대']);
});

it('counts each status within the other filters', async () => {
  await launchList(ANNOUNCEMENTS);

  toggleChip('National rental');

  expect(screen.getByLabelText('Status')).toHaveTextContent(
    'All 1Open 1Soon 0Closed 0',
  );
});

it('searches titles once typing pauses', async () => {
  await launchList(ANNOUNCEMENTS);

  fireEvent.changeText(screen.getByRole('searchbox'), '행복 주택');

  expect(screen.getAllByTestId('announcement-card')).toHaveLength(3);
  await waitFor(() => expectCardTitles(['광교 행복주택']));
});

it('selects the followed regions in one tap', async () => {
  await launchList(ANNOUNCEMENTS, {regions: [HANAM]});
  pressButton('Filters');

  pressButton('My followed regions');

  expectCardTitles(['미사 국민임대']);
});

it('clears the search and the filters from the empty state', async () => {
  await launchList(ANNOUNCEMENTS);
  toggleChip('National rental');
  fireEvent.changeText(screen.getByRole('searchbox'), '광교');
  await screen.findByText('No announcements match your filters');

  pressButton('Clear filters');

  expect(screen.getAllByTestId('announcement-card')).toHaveLength(3);
});

it('keeps the filters after a restart', async () => {
  await launchList(ANNOUNCEMENTS);
  toggleChip('National rental');

  await restartApp();

  expectCardTitles(['미사 국민임대']);
});
