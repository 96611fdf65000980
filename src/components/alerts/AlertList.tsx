import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useAdapters} from '../../adapters/AdaptersContext';
import {useAlerts} from '../../hooks/useAlerts';
import {useToday} from '../../hooks/useClock';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {refreshAnnouncements} from '../../stores/announcement.store';
import {usePrefsStore} from '../../stores/prefs.store';
import {markAnnouncementsOpened} from '../../stores/seen.store';
import type {Announcement} from '../../types/announcement.types';
import type {Alerts} from '../../utils/alerts/selectAlerts';
import {AnnouncementCard} from '../announcements/AnnouncementCard';
import {UpcomingReminders} from '../reminders/UpcomingReminders';
import {Chip} from '../ui/Chip';
import {SectionHeader} from '../ui/SectionHeader';

type Row = Announcement | 'unreadHeader' | 'readHeader';

interface AlertListProps {
  header: ReactElement;
  emptyState: ReactElement;
}

function buildRows({unread, read}: Alerts): Row[] {
  const unreadRows: Row[] =
    unread.length > 0 ? ['unreadHeader', ...unread] : [];
  return [...unreadRows, 'readHeader', ...read];
}

function UnreadHeader({unread}: Pick<Alerts, 'unread'>) {
  const {t} = useTranslation();
  return (
    <SectionHeader title={t('alerts.sections.unread', {count: unread.length})}>
      <Chip
        role="button"
        leadingIcon="check-all"
        label={t('alerts.markAllRead')}
        onPress={() => markAnnouncementsOpened(unread.map(({id}) => id))}
      />
    </SectionHeader>
  );
}

export function AlertList({header, emptyState}: AlertListProps) {
  const {t} = useTranslation();
  const {getCurrentTime} = useAdapters();
  const today = useToday();
  const {unread, read} = useAlerts(today);
  const regions = usePrefsStore(state => state.regions);
  const refreshControl = useRefreshControl(() =>
    refreshAnnouncements(getCurrentTime),
  );

  function renderContent(row: Row) {
    if (row === 'unreadHeader') {
      return <UnreadHeader unread={unread} />;
    }
    if (row === 'readHeader') {
      return (
        <>
          <UpcomingReminders />
          {read.length > 0 && (
            <SectionHeader
              title={t('alerts.sections.read', {count: read.length})}
            />
          )}
          {read.length === 0 && unread.length === 0 && emptyState}
        </>
      );
    }
    return (
      <AnnouncementCard
        announcement={row}
        today={today}
        selectedRegions={regions}
        isNew={unread.includes(row)}
      />
    );
  }

  return (
    <FlatList
      data={buildRows({unread, read})}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      renderItem={({item}) => (
        <View className="mt-3 gap-3">{renderContent(item)}</View>
      )}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      contentContainerClassName="px-5 pb-6 pt-1"
    />
  );
}
