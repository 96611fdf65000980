import {fireEvent, screen} from '@testing-library/react-native';
import {
  returnToForeground,
  server,
  setAirplaneMode,
  setKoreanTime,
} from '../../../test/device';
import {HANAM} from '../../../test/factories';
import {pressButton, selectOption} from '../../../test/press';
import {
  expectComplexRows,
  launchPrices,
  selectMonth,
  serveTransactions,
} from '../../../test/prices';

const UNAVAILABLE_MESSAGE = 'Price data unavailable, try later.';
const PROVISIONAL_MESSAGE = 'This month is still being reported.';

function selectDistrict(...names) {
  pressButton(/^District:/);
  names.forEach(name => selectOption(name));
}

/** Launches with the default transaction on screen, and `otherTransactions` on the server. */
async function launchLoadedPrices(...otherTransactions) {
  serveTransactions([{}, ...otherTransactions]);
  await launchPrices();
  await screen.findByText('솔빛 아파트');
}

it('acceptance 9: shows the empty message for a district and month with no deals', async () => {
  await launchLoadedPrices();

  selectDistrict('Yeoncheon');
  selectMonth('Nov 2026');

  expect(
    await screen.findByText('No transactions reported for this month.'),
  ).toBeOnTheScreen();
});

it('shows the latest price, area and floor of each complex', async () => {
  serveTransactions([{}, {dealDate: '2027-01-02', amountKrw: 200_000_000}]);

  await launchPrices();

  await expectComplexRows(['38,000만원84.9m² (25.7 pyeong) · 12F']);
});

it('lists complexes with one name in different neighborhoods separately', async () => {
  serveTransactions([{neighborhood: '정자동'}, {neighborhood: '천천동'}]);

  await launchPrices();

  await expectComplexRows(['정자동', '천천동']);
});

it('opens on the followed region', async () => {
  serveTransactions([{}, {districtCode: HANAM, complexName: '미사 강변'}]);

  await launchPrices({regions: [HANAM]});

  await expectComplexRows(['미사 강변']);
});

it.each([
  ['has no deals', []],
  ['is not fetched yet', ['2027-01']],
])(
  'opens on the previous month while the current one %s',
  async (_reason, unavailableMonths) => {
    serveTransactions([{dealDate: '2026-12-29'}], unavailableMonths);

    await launchPrices();

    await expectComplexRows(['Dec 29']);
    expect(
      screen.getByRole('button', {name: 'Month: Dec 2026'}),
    ).toBeOnTheScreen();
  },
);

it('picks a district by city and then by 구', async () => {
  await launchLoadedPrices({districtCode: '41597', complexName: '동탄 호수'});

  selectDistrict('Hwaseong', 'Dongtan-gu');

  await expectComplexRows(['동탄 호수']);
});

it('switches from jeonse to sales', async () => {
  await launchLoadedPrices({dealType: 'sale', amountKrw: 650_000_000});

  selectOption('Sale');

  await expectComplexRows(['65,000만원']);
});

it('hides the prices of the previous selection while loading', async () => {
  await launchLoadedPrices();
  server.failure = 'no-response';

  selectOption('Sale');

  expect(screen.queryByText('38,000만원')).not.toBeOnTheScreen();
});

it.each(['호수마을1', '호ㅅ', '천천동 호수'])(
  'finds a complex by "%s"',
  async searchText => {
    await launchLoadedPrices({
      complexName: '호수마을 1단지',
      neighborhood: '천천동',
    });

    fireEvent.changeText(screen.getByLabelText('Search complexes'), searchText);

    await expectComplexRows(['호수마을 1단지']);
  },
);

it('clears a search that matches nothing', async () => {
  await launchLoadedPrices();
  fireEvent.changeText(screen.getByLabelText('Search complexes'), '없는 단지');

  fireEvent.press(await screen.findByText('Show all complexes'));

  await expectComplexRows(['솔빛 아파트']);
});

it('says that a recent month is still being reported', async () => {
  await launchLoadedPrices();

  expect(screen.getByText(PROVISIONAL_MESSAGE)).toBeOnTheScreen();
});

it('shows no reporting note for a complete month', async () => {
  await launchLoadedPrices({dealDate: '2026-02-03'});

  selectMonth('Feb 2026');

  await expectComplexRows(['Feb 3']);
  expect(screen.queryByText(PROVISIONAL_MESSAGE)).not.toBeOnTheScreen();
});

it('returns to the latest month once the picked month is out of range', async () => {
  await launchLoadedPrices();
  selectMonth('Feb 2026');

  setKoreanTime('2027-02-01T09:00');
  await returnToForeground();

  await expectComplexRows(['Jan 5']);
});

it.each([404, 500, 'disconnect', 'captive-portal'] as const)(
  'shows the error message on failure %s',
  async failure => {
    server.failure = failure;

    await launchPrices();

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  },
);

it('shows the error message for a malformed transaction', async () => {
  serveTransactions([{amountKrw: undefined}]);

  await launchPrices();

  expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

it('loads the prices on retry', async () => {
  await launchPrices();
  await screen.findByText(UNAVAILABLE_MESSAGE);
  serveTransactions([{}]);

  pressButton('Retry');

  await expectComplexRows(['솔빛 아파트']);
});

it('keeps loaded prices under the offline bar', async () => {
  await launchLoadedPrices();

  await setAirplaneMode(true);

  await screen.findByText('Offline – last updated 12:00');
  await expectComplexRows(['솔빛 아파트']);
});

it('reloads when the network returns', async () => {
  await launchLoadedPrices({dealType: 'sale', amountKrw: 650_000_000});
  await setAirplaneMode(true);
  selectOption('Sale');
  await screen.findByText('Prices need an internet connection.');

  await setAirplaneMode(false);

  await expectComplexRows(['65,000만원']);
});
