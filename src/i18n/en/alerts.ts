import type {alerts as korean} from '../ko/alerts';
import type {Translation} from '../translation.types';

export const alerts: Translation<typeof korean> = {
  title: 'Alerts',
  buttonWithUnread: 'Alerts, {{count}} unread',
  channelName: 'New announcements',
  editPrefs: 'Change what you follow',
  sections: {unread: 'Unread {{count}}', read: 'Recent {{count}}'},
  markAllRead: 'Mark all read',
  disabled: 'Alerts are off – turn them on',
  empty: {
    title: 'No recent announcements match',
    description:
      'Announcements for your followed regions and types are collected here.',
  },
  banner: {
    label: 'New announcement alert',
    sender: 'Jipkkachi',
    showOthers: 'See {{count}} more',
  },
  invalidNotification:
    'That notification could not be opened. Look for it in this list.',
};
