import {screen} from '@testing-library/react-native';
import {launchList} from '../../../test/announcementList';
import {navigateTo} from '../../../test/app';
import {buildSupplyUnit} from '../../../test/detail';
import {buildAnnouncement, HANAM, SUWON} from '../../../test/factories';
import {selectOption} from '../../../test/press';
import {expectComplexRows, serveTransactions} from '../../../test/prices';

async function openNearbyPrices(overrides = {}, prefs = {}) {
  serveTransactions([
    {districtCode: '41117', complexName: '광교 전세'},
    {districtCode: '41117', complexName: '광교 매매', dealType: 'sale'},
    {districtCode: HANAM, complexName: '미사 전세'},
  ]);
  const announcement = buildAnnouncement(overrides);
  await launchList([announcement], prefs);
  await navigateTo('NearbyPrices', {announcementId: announcement.id});
}

it('opens on jeonse prices of the district of a rental announcement', async () => {
  await openNearbyPrices();

  await expectComplexRows(['광교 전세']);
});

it('opens on sale prices for a presale', async () => {
  await openNearbyPrices({supplyType: 'presale'});

  await expectComplexRows(['광교 매매']);
});

it('opens on the followed region for a province-wide announcement', async () => {
  await openNearbyPrices(
    {regionScope: 'province', districtCodes: []},
    {regions: [HANAM]},
  );

  await expectComplexRows(['미사 전세']);
});

it.each([
  [{}, 'Deposit 2,500만원 · Rent 11.8만원'],
  [{isMinimumAmount: true}, 'Deposit 2,500만원~ · Rent 11.8만원~'],
  [{monthlyRentKrw: null}, 'Deposit 2,500만원'],
  [
    {depositKrw: null, monthlyRentKrw: null},
    'See the announcement for the amounts',
  ],
  [{exclusiveAreaM2: 44.7}, /44.7m² \(13.5 pyeong\)$/],
])('describes the supply row %j as %s', async (overrides, expected) => {
  await openNearbyPrices({supplyUnits: [buildSupplyUnit(overrides)]});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('switches the prices and the compared row to another district', async () => {
  await openNearbyPrices({
    regions: [SUWON, HANAM],
    districtCodes: ['41117', HANAM],
    supplyUnits: [
      buildSupplyUnit(),
      buildSupplyUnit({
        regionCode: HANAM,
        districtCode: HANAM,
        depositKrw: 90_000_000,
      }),
    ],
  });

  selectOption('Hanam');

  await expectComplexRows(['미사 전세']);
  expect(await screen.findByText(/^Deposit 9,000만원/)).toBeOnTheScreen();
});
