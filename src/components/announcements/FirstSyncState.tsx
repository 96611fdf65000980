import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../adapters/AdaptersContext';
import {
  refreshAnnouncements,
  useAnnouncementStore,
} from '../../stores/announcement.store';
import {StateMessage} from '../ui/StateMessage';
import {AnnouncementListSkeleton} from './AnnouncementListSkeleton';

/** The loading or error state of an announcement list that has never been synced. */
export function FirstSyncState() {
  const {t} = useTranslation();
  const {getCurrentTime} = useAdapters();
  const hasSyncFailed = useAnnouncementStore(state => state.hasSyncFailed);
  const [isRetrying, startRetry] = useTransition();

  if (!hasSyncFailed || isRetrying) {
    return <AnnouncementListSkeleton />;
  }
  return (
    <StateMessage
      icon="cloud-off-outline"
      title={t('announcements.loadFailed')}
      description={t('common.checkConnection')}
      action={{
        label: t('common.retry'),
        onPress: () => startRetry(() => refreshAnnouncements(getCurrentTime)),
      }}
    />
  );
}
