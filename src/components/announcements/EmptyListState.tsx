import {useTranslation} from 'react-i18next';
import {useAnnouncementStore} from '../../stores/announcement.store';
import {StateMessage} from '../ui/StateMessage';
import {FirstSyncState} from './FirstSyncState';

interface EmptyListStateProps {
  onRefresh: () => void;
  onClearFilters: () => void;
}

export function EmptyListState({
  onRefresh,
  onClearFilters,
}: EmptyListStateProps) {
  const {t} = useTranslation();
  const {announcements, lastSyncedAt} = useAnnouncementStore();
  if (lastSyncedAt === null) {
    return <FirstSyncState />;
  }
  const isCacheEmpty = announcements.length === 0;
  const messageKey = isCacheEmpty ? 'noAnnouncements' : 'noMatches';
  return (
    <StateMessage
      icon="home-search-outline"
      title={t(`announcements.${messageKey}.title`)}
      description={t(`announcements.${messageKey}.description`)}
      action={{
        label: t(`announcements.${messageKey}.action`),
        onPress: isCacheEmpty ? onRefresh : onClearFilters,
      }}
    />
  );
}
