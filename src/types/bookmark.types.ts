import type {Announcement, ScheduleStep} from './announcement.types';

export interface Bookmark {
  /** A copy, because the list evicts closed announcements. */
  announcement: Announcement;
  /** The detail's steps, from which reminders are planned. Null until the detail has loaded. */
  schedule: {steps: ScheduleStep[]; updatedAt: string} | null;
}
