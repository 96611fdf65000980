import type {onboarding as korean} from '../ko/onboarding';
import type {Translation} from '../translation.types';

export const onboarding: Translation<typeof korean> = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  skip: 'Skip',
  notNow: 'Not now',
  welcome: {
    title: 'Hear first about public housing in Gyeonggi',
    description: 'No account. Only the regions and types you choose.',
    start: 'Get started',
  },
  regions: {
    title: 'Which regions do you want to follow?',
    description: 'You can choose several.',
    nextWithAll: 'All regions · Next',
    nextWithCount: '{{count}} selected · Next',
  },
  supplyTypes: {
    title: 'What kind of home are you looking for?',
    description: 'If you are not sure, start with all of them.',
    nextWithAll: 'All types · Next',
    nextWithCount: '{{count}} selected · Next',
  },
  permission: {
    title: 'Never miss a new announcement',
    description: 'Many stay open for only three days.',
    allow: 'Turn on alerts',
  },
  examples: {
    label: 'Example alerts',
    pushTitle: 'New in {{region}}: {{supplyType}}',
    pushBody: 'See the title and the dates to apply at a glance',
    reminderTitle: 'Applications open tomorrow',
    reminderBody: 'Bookmarks get reminders too',
  },
};
