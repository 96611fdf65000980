import type {detail as korean} from '../ko/detail';
import type {Translation} from '../translation.types';

export const detail: Translation<typeof korean> = {
  share: 'Share',
  shareWindow: 'Applications: {{window}}',
  shareFailed: 'Could not share',
  postedOn: 'Posted\u00a0{{date}}',
  providers: {
    GH: 'Gyeonggi Housing (GH)',
    LH: 'Korea Land & Housing (LH)',
  },
  viewPdf: 'View PDF',
  nearbyPrices: 'Nearby prices',
  apply: 'Apply on official site',
  pdfPageLink: 'See PDF page {{pageNumber}}',
  loadFailed: 'Could not load the details',
  disclaimer:
    'These details are compiled automatically and may be incomplete or differ from the official announcement. Read it before you apply.',
  notFound: {
    title: 'Announcement not found',
    description: 'It may have been removed. Look for it in the list.',
    action: 'Show announcements',
  },
  window: {
    title: 'Application period',
    untilOpening: 'Until applications open',
    untilDeadline: 'Until applications close',
    daysLeft: '{{count}} days left',
    daysLeft_one: '1 day left',
    opensTodayAt: 'Opens today {{time}}',
    closedTodayAt: 'Deadline was today {{time}}',
    open: 'Open now',
    unknownDeadline: 'See the announcement for the deadline',
    unscheduled: 'See the announcement',
    closed: 'Applications have closed',
    cancelled: 'Cancelled by the provider',
    startsAt: 'From {{date}}',
    endsAt: 'Until {{date}}',
  },
  supply: {
    title: 'Supply',
    empty: 'See the announcement for areas and amounts',
    typeColumn: 'Type · Area',
    shopColumn: 'Shop · Area',
    countColumn: 'Units',
    amountColumns: {
      depositKrw: 'Deposit',
      monthlyRentKrw: 'Rent',
      salePriceKrw: 'Sale price',
    },
    labelledAmounts: {
      depositKrw: 'Deposit {{amount}}',
      monthlyRentKrw: '{{amount}}/mo',
      salePriceKrw: 'Sale price {{amount}}',
    },
    minimumAmount: 'From {{amount}}',
    unitCount: '{{countText}}\nunits',
    unitCount_one: '1\nunit',
    unknownArea: 'Area: see announcement',
    anyUnitType: 'All types',
    otherComplex: 'Other homes',
    showMoreComplexes: 'Show {{count}} more complexes',
  },
  eligibility: {
    title: 'Eligibility',
    limitsLink: 'Income and asset limits',
    empty: 'See the announcement for eligibility',
    generalGuidance:
      'General guidance for {{supplyType}}. Check the announcement for its own requirements.',
  },
  schedule: {
    title: 'Schedule',
    today: 'Today',
    posted: 'Announced',
    application: 'Applications',
  },
  documents: {
    title: 'Documents',
    progress: '{{checkedCount}} of {{totalCount}} ready',
    conditional: 'Only if they apply to you',
    empty: 'See the announcement for the required documents',
    generalGuidance:
      'General guidance for {{supplyType}}. Check the announcement for its own list.',
  },
};
