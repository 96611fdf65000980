import type {prices as korean} from '../ko/prices';
import type {Translation} from '../translation.types';

export const prices: Translation<typeof korean> = {
  title: 'Nearby prices',
  dealType: 'Deal type',
  dealTypes: {sale: 'Sale', jeonse: 'Jeonse'},
  searchPlaceholder: 'Search complexes',
  openComplexHint: 'Opens the transaction history',
  floor: '{{floor}}F',
  basementFloor: 'B{{floor}}',
  renewal: 'Renewal',
  directDeal: 'Direct deal',
  provisional: 'This month is still being reported.',
  source:
    'Source: Ministry of Land, Infrastructure and Transport, as of {{date}}',
  publicRentalNote: 'Jeonse deals include public rental contracts.',
  unavailable: {
    title: 'Price data unavailable, try later.',
    description: 'This is usually temporary.',
    offline: 'Prices need an internet connection.',
  },
  districtPicker: {
    button: 'District: {{selection}}',
    title: 'Choose a city',
    otherRegions: 'Other cities',
  },
  monthPicker: {button: 'Month: {{selection}}', title: 'Choose a month'},
  noTransactions: {
    title: 'No transactions reported for this month.',
    description: 'Try another month or a nearby district.',
    action: 'Choose another month',
  },
  noMatches: {
    title: 'No complexes match your search',
    description: 'Only complexes with a deal in the selected month are listed.',
    action: 'Show all complexes',
  },
  comparison: {
    districts: 'District to compare',
    caption: 'Compare with',
    amounts: {
      salePriceKrw: 'Sale price {{amount}}',
      depositKrw: 'Deposit {{amount}}',
      monthlyRentKrw: 'Rent\u00a0{{amount}}',
    },
    noAmounts: 'See the announcement for any homes in this district',
    unavailable: 'Could not load the announcement’s amounts',
  },
  complex: {
    medianCaption: '{{dealType}}, {{month}} · Median per m²',
    noMedian: 'No deals',
    monthUnavailable: 'Not available yet',
    chartLabel: 'Median per m² over the last 12 months: {{values}}',
    incompleteHistory: 'Data for {{count}} months is not available yet.',
    incompleteHistory_one: 'Data for 1 month is not available yet.',
    history: 'Transactions',
    historyPeriod: 'Last 12 months',
    dealCount: '{{count}} deals',
    dealCount_one: '1 deal',
    pricePerM2: '{{amount}}/m²',
    badgeNote:
      'Renewals and direct deals (without an agent) can differ from market prices.',
    otherComplexes: 'See other complexes',
    noHistory: 'No transactions reported in the last 12 months',
  },
};
