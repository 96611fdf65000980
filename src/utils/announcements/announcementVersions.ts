import type {
  Announcement,
  AnnouncementDetail,
} from '../../types/announcement.types';

type Versioned = Pick<Announcement, 'updatedAt'>;

const CONTENT_FIELDS = [
  'supplyUnits',
  'eligibilityItems',
  'scheduleSteps',
  'requiredDocuments',
] as const;

const WINDOW_FIELDS = [
  'applyStart',
  'applyStartTime',
  'applyEnd',
  'applyEndTime',
] as const;

export function isNewer(candidate: Versioned, reference: Versioned): boolean {
  return Date.parse(candidate.updatedAt) > Date.parse(reference.updatedAt);
}

/** Selects among copies of one announcement. The first copy wins a tie. */
export function selectNewest(
  copies: (Announcement | undefined)[],
): Announcement | null {
  return copies.reduce<Announcement | null>(
    (newest, copy) =>
      copy && (newest === null || isNewer(copy, newest)) ? copy : newest,
    null,
  );
}

/** Drops the sections of a detail, which can be 50 times the size of its summary. */
export function toSummary(announcement: Announcement): Announcement {
  const summary: Announcement & Partial<AnnouncementDetail> = {...announcement};
  CONTENT_FIELDS.forEach(field => delete summary[field]);
  return summary;
}

/** Overlays a newer summary. If its window has moved, the outdated schedule is dropped. */
export function applySummary(
  detail: AnnouncementDetail,
  summary: Announcement,
): AnnouncementDetail {
  const hasSameWindow = WINDOW_FIELDS.every(
    field => detail[field] === summary[field],
  );
  return {
    ...detail,
    ...toSummary(summary),
    scheduleSteps: hasSameWindow ? detail.scheduleSteps : [],
  };
}
