import type {Announcement, ScheduleStep} from '../../types/announcement.types';
import type {Bookmark} from '../../types/bookmark.types';
import {formatTime} from '../formatDate';
import {addDays, toTimestamp} from '../koreanTime';

// Quiet hours are 22:00 to 08:00 in Korea. The latest time leaves a margin, because Android can
// delay an inexact alarm.
const EARLIEST_TIME = '08:00';
const LATEST_TIME = '19:00';
const DEFAULT_EVENT_TIME = '09:00';
// A morning reminder would leave too little time before a deadline that is earlier than this.
const EARLY_DEADLINE_TIME = '10:00';

interface ReminderEvent {
  kind: 'opening' | 'deadline' | 'shortlist_result' | 'final_result';
  date: string;
  time: string | null;
}

export interface Reminder {
  id: string;
  announcement: Announcement;
  event: ReminderEvent;
  triggerAt: number;
}

type Trigger = Pick<Reminder, 'event' | 'triggerAt'>;

function planEveningBefore(event: ReminderEvent): Trigger {
  return {event, triggerAt: toTimestamp(addDays(event.date, -1), LATEST_TIME)};
}

function planAtEventTime(event: ReminderEvent): Trigger {
  const eventAt = toTimestamp(event.date, event.time ?? DEFAULT_EVENT_TIME);
  const earliestAt = toTimestamp(event.date, EARLIEST_TIME);
  const latestAt = toTimestamp(event.date, LATEST_TIME);
  return {event, triggerAt: Math.min(Math.max(eventAt, earliestAt), latestAt)};
}

function planOpening({applyStart, applyStartTime}: Announcement): Trigger[] {
  if (applyStart === null) {
    return [];
  }
  const event: ReminderEvent = {
    kind: 'opening',
    date: applyStart,
    time: applyStartTime,
  };
  return [planEveningBefore(event), planAtEventTime(event)];
}

function planDeadline({applyEnd, applyEndTime}: Announcement): Trigger[] {
  if (applyEnd === null) {
    return [];
  }
  const event: ReminderEvent = {
    kind: 'deadline',
    date: applyEnd,
    time: applyEndTime,
  };
  return applyEndTime && formatTime(applyEndTime) < EARLY_DEADLINE_TIME
    ? [planEveningBefore(event)]
    : [{event, triggerAt: toTimestamp(applyEnd, EARLIEST_TIME)}];
}

function planResult({kind, date, time}: ScheduleStep): Trigger[] {
  const isResult = kind === 'shortlist_result' || kind === 'final_result';
  return isResult && date ? [planAtEventTime({kind, date, time})] : [];
}

function planTriggers({announcement, schedule}: Bookmark): Trigger[] {
  if (announcement.sourceStatus === 'cancelled') {
    return [];
  }
  const resultTriggers = schedule?.steps.flatMap(planResult) ?? [];
  return announcement.sourceStatus === 'closed'
    ? resultTriggers
    : [
        ...planOpening(announcement),
        ...planDeadline(announcement),
        ...resultTriggers,
      ];
}

/** The reminders that trigger after the timestamp `after`, earliest first. */
export function planReminders(
  bookmarks: readonly Bookmark[],
  after: number,
): Reminder[] {
  // A schedule can repeat a result date, for example once for each complex.
  const remindersById = new Map<string, Reminder>();
  for (const bookmark of bookmarks) {
    const {announcement} = bookmark;
    for (const {event, triggerAt} of planTriggers(bookmark)) {
      const id = `${announcement.id}.${event.kind}.${triggerAt}`;
      remindersById.set(id, {id, announcement, event, triggerAt});
    }
  }
  return [...remindersById.values()]
    .filter(reminder => reminder.triggerAt > after)
    .sort((first, second) => first.triggerAt - second.triggerAt);
}
