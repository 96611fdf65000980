import {t} from 'i18next';
import type {
  ReminderNotification,
  ReminderScheduler,
} from '../../adapters/ReminderScheduler';
import type {Bookmark} from '../../types/bookmark.types';
import {formatTime} from '../formatDate';
import {HOUR_MS, toKoreanDate} from '../koreanTime';
import {planReminders, type Reminder} from './planReminders';

// iOS keeps 64 pending notifications. Later reminders are scheduled by a later launch.
const MAX_PENDING_COUNT = 64;
// An inexact alarm that was due this recently may still be pending, and must not be cancelled.
const MAX_ALARM_DELAY_MS = 2 * HOUR_MS;

function toNotification({
  id,
  announcement,
  event,
  triggerAt,
}: Reminder): ReminderNotification {
  const isSameDay = event.date === toKoreanDate(triggerAt);
  const day = t(isSameDay ? 'reminders.today' : 'reminders.tomorrow');
  const when = event.time ? `${day} ${formatTime(event.time)}` : day;
  return {
    id,
    announcementId: announcement.id,
    triggerAt,
    title: t(`reminders.events.${event.kind}`, {when}),
    body: announcement.title,
  };
}

/** Makes the pending notifications equal to the reminders of `bookmarks`. */
export async function scheduleReminders(
  scheduler: ReminderScheduler,
  bookmarks: readonly Bookmark[],
  getCurrentTime: () => number,
): Promise<void> {
  const reminders = planReminders(
    bookmarks,
    getCurrentTime() - MAX_ALARM_DELAY_MS,
  ).slice(0, MAX_PENDING_COUNT);
  const plannedIds = new Set(reminders.map(reminder => reminder.id));

  for (const id of await scheduler.getScheduledIds()) {
    if (!plannedIds.has(id)) {
      await scheduler.cancelReminder(id);
    }
  }
  // Pending ones are scheduled again, because their text or the device's time zone can change.
  for (const reminder of reminders) {
    if (reminder.triggerAt > getCurrentTime()) {
      await scheduler.scheduleReminder(toNotification(reminder));
    }
  }
}
