import {useTranslation} from 'react-i18next';
import type {
  Announcement,
  AnnouncementStatus,
} from '../../types/announcement.types';
import {deriveStatus} from '../../utils/announcements/deriveStatus';
import {Badge, type FillTone} from '../ui/Badge';

const STATUS_TONES: Record<AnnouncementStatus, FillTone> = {
  open: 'success',
  upcoming: 'warning',
  unscheduled: 'warning',
  closed: 'muted',
};

interface AnnouncementBadgesProps {
  announcement: Announcement;
  today: string;
}

function ChangeBadge({announcement, today}: AnnouncementBadgesProps) {
  const {t} = useTranslation();
  const {sourceStatus, applyEnd, isCorrected} = announcement;
  if (sourceStatus === 'cancelled') {
    return <Badge tone="danger" label={t('announcements.changes.cancelled')} />;
  }
  if (sourceStatus === 'closed' && applyEnd !== null && today < applyEnd) {
    return (
      <Badge tone="danger" label={t('announcements.changes.closedEarly')} />
    );
  }
  return isCorrected && <Badge label={t('announcements.changes.corrected')} />;
}

/** Status, supply type and any change. The parent provides the wrapping row. */
export function AnnouncementBadges({
  announcement,
  today,
}: AnnouncementBadgesProps) {
  const {t} = useTranslation();
  const status = deriveStatus(announcement, today);
  return (
    <>
      <Badge
        tone={STATUS_TONES[status]}
        label={t(`announcements.statuses.${status}`)}
      />
      <Badge
        tone="info"
        label={t(`common.supplyTypes.${announcement.supplyType}`)}
      />
      <ChangeBadge announcement={announcement} today={today} />
    </>
  );
}
