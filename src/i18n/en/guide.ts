import type {guide as korean} from '../ko/guide';
import type {Translation} from '../translation.types';

export const guide: Translation<typeof korean> = {
  searchPlaceholder: 'Search the guide',
  resultCount: '{{count}} results',
  resultCount_one: '1 result',
  noResults: {
    title: 'No results',
    description: 'Try a short word, such as “income” or “car”.',
    showAll: 'Show all questions',
  },
  topics: {
    income: 'Income',
    assets: 'Assets',
    homeownership: 'Homeownership',
    process: 'Process',
  },
  introduction: {
    title: 'New to public housing?',
    description: 'Follow each step, from announcement to move-in.',
    openProcess: 'See the steps',
  },
  moreHelp: 'More help',
  call: 'Call {{phoneNumber}}',
  callFailed: 'This device cannot make calls',
  disclaimer:
    'General guidance as of {{date}}. The announcement takes precedence.',
  glossary: {
    title: 'Glossary',
    description: 'Terms used in announcements',
  },
  process: {
    title: 'How to apply',
    headline: 'From notice\nto move-in',
  },
  limits: {
    title: 'Income and asset limits',
    description: 'By household size',
    householdSizeHint: 'Household size, including you and any unborn child',
    householdSize: '{{count}} people',
    householdSize_one: '1 person',
    decreaseSize: 'Decrease household size',
    increaseSize: 'Increase household size',
    childCount: 'Qualifying children',
    childCounts: {none: 'None', one: 'One', twoOrMore: 'Two or more'},
    disclaimer: 'For reference only. Always check the announcement.',
    income: 'Monthly income before tax',
    dualIncome: 'With two incomes',
    incomeBasis: '{{tableName}} × {{percent}}%',
    totalAssets: 'Total assets',
    realEstate: 'Real estate',
    car: 'Car',
    maximum: '{{amount}} or\u00a0less',
    carProhibited: 'Not allowed',
    carInAssets: 'Part of total assets',
    applicableSizes: 'Choose {{min}} to {{max}} people to see these limits.',
    noPrograms: {
      title: 'This type has no standard limits',
      description:
        'For “{{supplyType}}”, check the announcement to see who can apply.',
    },
    sources: 'Dates and sources',
    effectiveFrom: 'For announcements from {{date}}',
  },
};
