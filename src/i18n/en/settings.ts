import type {settings as korean} from '../ko/settings';
import type {Translation} from '../translation.types';

export const settings: Translation<typeof korean> = {
  title: 'Settings',
  alerts: 'Alerts',
  saving: 'Saving alert settings',
  done: 'Done',
  regions: {title: 'Followed regions', all: 'All regions'},
  supplyTypes: {title: 'Followed types', all: 'All types'},
  namesAndOthers: '{{names}} and {{count}} more',
  quietHours: {
    title: 'Quiet hours',
    description: '22:00–08:00, held until morning',
  },
  matchCount: '{{count}} matches in the last\u00a0{{dayCount}}\u00a0days',
  matchCount_one: '1 match in the last\u00a0{{dayCount}}\u00a0days',
  notices: {
    blocked: 'Notifications blocked – open system settings.',
    tokenUnavailable: 'Alerts could not be turned on – try again.',
    unsynced:
      'Your alert settings have not reached the server yet – try again.',
  },
  blockedToast: {
    message: 'Allow notifications in system settings.',
    action: 'Open',
  },
  supplyTypeDescriptions: {
    all: 'Follow every type',
    happy: 'For young people, newlyweds and seniors',
    national: 'Long-term homes for lower incomes',
    purchased: 'Homes a public body buys and rents out',
    jeonse: 'You find a home; a public body leases it',
    integrated: 'The rent depends on your income',
    permanent: 'Low rents, mainly for welfare recipients',
    long_term_jeonse: 'A deposit only, with no monthly rent',
    presale: 'New public homes for sale',
    commercial: 'Shops to rent, often in housing complexes',
    other: 'Anything that fits no type above',
  },
  language: {
    title: 'Language',
    options: {device: 'Same as device', ko: '한국어', en: 'English'},
  },
  version: 'App version',
  disclaimer: {
    title: 'This is not an official app',
    description:
      'Jipkkachi has no tie to any public body. It collects public announcements. Apply and confirm the details on the official site.',
  },
  about: {
    title: 'Disclaimer and data sources',
    privacy: {
      title: 'What you save stays on this device',
      description:
        'If you turn on alerts, the server stores only a push token, your device type, your language and your alert settings.',
    },
    groups: {
      announcements: {
        title: 'Announcements',
        credit:
          'Sources: Gyeonggi Housing & Urban Development Corporation (GH), Korea Land & Housing Corporation (LH) and the MyHome portal. LH and MyHome data comes through the Public Data Portal.',
      },
      prices: {
        title: 'Prices',
        credit:
          'Source: Ministry of Land, Infrastructure and Transport (MOLIT), through the Public Data Portal.',
      },
      news: {
        title: 'News',
        credit: 'Each publisher holds the copyright to its articles.',
      },
    },
    sources: {
      gh_rental: 'GH rentals',
      gh_purchased: 'GH purchased rentals',
      gh_commercial: 'GH shops',
      lh: 'LH Cheongyak Plus',
      myhome_rental: 'MyHome rentals',
      myhome_sale: 'MyHome presales',
      molit_prices: 'MOLIT apartment transactions',
      molit_news: 'MOLIT press releases',
      gyeonggi_news: 'Gyeonggi press releases',
    },
    states: {
      ok: 'Up to date',
      failing: 'Delayed',
      not_configured: 'Not collected',
    },
    lastSuccess: 'Last checked {{time}}',
    noSuccess: 'Not checked yet',
    loadFailed: 'Could not load the status of the sources – try again.',
  },
};
