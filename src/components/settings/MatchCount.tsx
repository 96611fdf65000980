import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useClock';
import {useAnnouncementStore} from '../../stores/announcement.store';
import type {FollowedSelection} from '../../types/prefs.types';
import {
  countRecentMatches,
  MATCH_COUNT_PERIOD_DAYS,
} from '../../utils/alerts/selectAlerts';
import {AppText} from '../ui/AppText';

/** Hidden until the list has been synced, because a count of 0 would be wrong. */
export function MatchCount({selection}: {selection: FollowedSelection}) {
  const {t} = useTranslation();
  const {announcements, lastSyncedAt} = useAnnouncementStore();
  const count = countRecentMatches(announcements, selection, useToday());
  return (
    lastSyncedAt !== null && (
      <AppText
        aria-live="polite"
        variant="captionStrong"
        tone="info"
        className="text-center">
        {t('settings.matchCount', {count, dayCount: MATCH_COUNT_PERIOD_DAYS})}
      </AppText>
    )
  );
}
