import type {reminders as korean} from '../ko/reminders';
import type {Translation} from '../translation.types';

export const reminders: Translation<typeof korean> = {
  title: 'Deadline reminders',
  description: 'Key dates of your bookmarks',
  needsPermission: 'Allow notifications to get reminders',
  upcoming: 'Upcoming reminders',
  inactive: 'Reminders are off – turn them on',
  schedulingFailed: 'Could not schedule reminders',
  triggerTime: 'Reminder on {{date}}',
  events: {
    opening: 'Due to open {{when}}',
    deadline: 'Due to close {{when}}',
    shortlist_result: 'Shortlist due {{when}}',
    final_result: 'Results due {{when}}',
  },
  today: 'today',
  tomorrow: 'tomorrow',
};
