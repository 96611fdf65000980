import {t} from 'i18next';
import type {
  AnnouncementDetail,
  ScheduleStep,
} from '../../types/announcement.types';
import {deriveStatus, getPostedDate} from '../announcements/deriveStatus';
import {formatDay, formatTime} from '../formatDate';
import {formatStepLabel} from './formatStepLabel';

export type StepState = 'past' | 'current' | 'future';

type Step = Pick<ScheduleStep, 'kind' | 'label'> & Partial<ScheduleStep>;

export interface TimelineEntry {
  /** Null for the entry that marks today between two steps. */
  label: string | null;
  dateText: string;
  state: StepState;
}

/** Adds the posted date and the application window where the source's steps lack them. */
function completeSteps(detail: AnnouncementDetail): Step[] {
  const steps: Step[] = [...detail.scheduleSteps];
  const lacksKind = (kind: Step['kind']) =>
    steps.every(step => step.kind !== kind);
  if (lacksKind('announcement')) {
    steps.unshift({
      kind: 'announcement',
      label: t('detail.schedule.steps.posted'),
      date: getPostedDate(detail),
    });
  }
  if (lacksKind('application')) {
    steps.splice(1, 0, {
      kind: 'application',
      label: t('detail.schedule.steps.application'),
      date: detail.applyStart,
      time: detail.applyStartTime,
      endDate: detail.applyEnd,
      endTime: detail.applyEndTime,
    });
  }
  return steps;
}

function hasNoDeadline(step: Step, detail: AnnouncementDetail): boolean {
  return step.kind === 'application' && !step.endDate && !detail.applyEnd;
}

function getStepState(
  step: Step,
  detail: AnnouncementDetail,
  today: string,
): StepState {
  const firstDate = step.date ?? step.endDate;
  if (!firstDate || today < firstDate) {
    return 'future';
  }
  if (step.kind === 'application' && deriveStatus(detail, today) === 'closed') {
    return 'past';
  }
  const isOngoing =
    today <= (step.endDate ?? firstDate) || hasNoDeadline(step, detail);
  return isOngoing ? 'current' : 'past';
}

function formatStepDates(
  step: Step,
  detail: AnnouncementDetail,
  today: string,
): string {
  const {date, time, endDate, endTime, note} = step;
  if (!date && !endDate) {
    return note ?? t('announcements.seeAnnouncement');
  }
  const start = date ? formatDay(date, today, time) : '';
  if (endDate && endDate !== date) {
    return `${start} ~ ${formatDay(endDate, date ?? today, endTime)}`.trim();
  }
  if (hasNoDeadline(step, detail)) {
    return `${start} ~`;
  }
  return endTime ? `${start} ~ ${formatTime(endTime)}` : start;
}

/** Today is always marked: on the steps that include it, or else by an entry of its own. */
export function buildTimeline(
  detail: AnnouncementDetail,
  today: string,
): TimelineEntry[] {
  const entries = completeSteps(detail).map<TimelineEntry>(step => ({
    label: formatStepLabel(step.label),
    dateText: formatStepDates(step, detail, today),
    state: getStepState(step, detail, today),
  }));
  const states = entries.map(entry => entry.state);
  if (!states.includes('current')) {
    entries.splice(states.lastIndexOf('past') + 1, 0, {
      label: null,
      dateText: formatDay(today, today),
      state: 'current',
    });
  }
  return entries;
}
