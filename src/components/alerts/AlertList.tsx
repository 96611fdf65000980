import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItemInfo, View} from 'react-native';
import {useAdapters} from '../../adapters/AdaptersContext';
import {useAlerts} from '../../hooks/useAlerts';
import {useToday} from '../../hooks/useClock';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {refreshAnnouncements} from '../../stores/announcement.store';
import {usePrefsStore} from '../../stores/prefs.store';
import {markAnnouncementsOpened} from '../../stores/seen.store';
import type {Announcement} from '../../types/announcement.types';
import type {Alerts} from '../../utils/selectAlerts';
import {AnnouncementCard} from '../announcements/AnnouncementCard';
import {UpcomingReminders} from '../reminders/UpcomingReminders';
import {Chip} from '../ui/Chip';
import {SectionHeader} from '../ui/SectionHeader';

type Row =
  | Announcement
  | 'unreadHeading'
  | 'reminders'
  | 'readHeading'
  | 'empty';

interface AlertListProps {
  header: ReactElement;
  emptyState: ReactElement;
}

function buildSection(heading: Row, announcements: Announcement[]): Row[] {
  return announcements.length > 0 ? [heading, ...announcements] : [];
}

function buildRows({unread, read}: Alerts): Row[] {
  if (unread.length === 0 && read.length === 0) {
    return ['reminders', 'empty'];
  }
  return [
    ...buildSection('unreadHeading', unread),
    'reminders',
    ...buildSection('readHeading', read),
  ];
}

function UnreadHeading({unread}: Pick<Alerts, 'unread'>) {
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

  function renderContent(row: Exclude<Row, 'reminders'>) {
    switch (row) {
      case 'unreadHeading':
        return <UnreadHeading unread={unread} />;
      case 'readHeading':
        return (
          <SectionHeader
            title={t('alerts.sections.read', {count: read.length})}
          />
        );
      case 'empty':
        return emptyState;
      default:
        return (
          <AnnouncementCard
            announcement={row}
            today={today}
            selectedRegions={regions}
            isNew={unread.includes(row)}
          />
        );
    }
  }

  function renderRow({item}: ListRenderItemInfo<Row>) {
    // This row has no margin, because it is empty when no reminder is scheduled.
    return item === 'reminders' ? (
      <View className="gap-3">
        <UpcomingReminders />
      </View>
    ) : (
      <View className="mt-3">{renderContent(item)}</View>
    );
  }

  return (
    <FlatList
      data={buildRows({unread, read})}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      renderItem={renderRow}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      contentContainerClassName="px-5 pb-6 pt-1"
    />
  );
}
