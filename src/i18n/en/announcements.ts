import type {announcements as korean} from '../ko/announcements';
import type {Translation} from '../translation.types';

export const announcements: Translation<typeof korean> = {
  title: 'Announcements',
  bookmarks: 'Bookmarks',
  searchPlaceholder: 'Search titles',
  new: 'New',
  newCount: '{{count}} new announcements',
  newCount_one: '1 new announcement',
  seeAnnouncement: 'See announcement',
  regionAndOthers: '{{name}} and {{count}} more',
  regionScopes: {province: 'All of Gyeonggi', unknown: 'Check region'},
  statuses: {
    open: 'Open',
    upcoming: 'Upcoming',
    unscheduled: 'Check dates',
    closed: 'Closed',
  },
  changes: {
    corrected: 'Corrected',
    closedEarly: 'Closed early',
    cancelled: 'Cancelled',
  },
  countdown: {
    closesInDays: '{{count}} days left',
    closesInDays_one: '1 day left',
    closesToday: 'Closes today',
    closesTodayAt: 'Closes today {{time}}',
    opensInDays: 'Opens in {{count}} days',
    opensTomorrow: 'Opens tomorrow',
  },
  amounts: {
    depositKrw: 'Deposit',
    monthlyRentKrw: 'Rent',
    salePriceKrw: 'Sale price',
  },
  filters: {
    title: 'Filters',
    region: 'Region',
    supplyType: 'Supply type',
    status: 'Status',
    allRegions: 'All regions',
    regionAndOthers: '{{name}} +{{count}}',
    regionButton: 'Region: {{selection}}',
    followedRegions: 'My followed regions',
    statuses: {
      all: 'All',
      open: 'Open',
      upcoming: 'Upcoming',
      closed: 'Closed',
    },
    reset: 'Reset',
    showResults: 'Show {{count}} results',
    showResults_one: 'Show 1 result',
  },
  noMatches: {
    title: 'No announcements match your filters',
    description: 'Try more regions or supply types.',
    action: 'Clear filters',
  },
  noAnnouncements: {
    title: 'No announcements yet',
    description: 'New announcements appear here as soon as they are posted.',
    action: 'Refresh',
  },
  loadFailed: 'Could not load announcements',
  ad: 'Ad',
};
