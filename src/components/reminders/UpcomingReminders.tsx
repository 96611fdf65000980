import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useCurrentMinute, useToday} from '../../hooks/useClock';
import {useReminderSetting} from '../../hooks/useReminderSetting';
import {useBookmarkStore} from '../../stores/bookmark.store';
import {formatDay} from '../../utils/formatDate';
import {toKoreanDate, toKoreanTime} from '../../utils/koreanTime';
import {planReminders, type Reminder} from '../../utils/alerts/planReminders';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {ExpandableRows} from '../ui/ExpandableRows';
import {Icon} from '../ui/Icon';
import {NoticeBar} from '../ui/NoticeBar';
import {SectionHeader} from '../ui/SectionHeader';

const INITIAL_REMINDER_COUNT = 2;

function ReminderRow({reminder}: {reminder: Reminder}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {announcement, event, triggerAt} = reminder;
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('AnnouncementDetail', {
          announcementId: announcement.id,
        })
      }
      className="flex-row items-center gap-2 py-3.5 active:opacity-60">
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong" tone="heading">
          {t(`reminders.events.${event.kind}`, {
            when: formatDay(event.date, today, event.time),
          })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {announcement.title}
        </AppText>
        <AppText variant="captionStrong" tone="info">
          {t('reminders.triggerTime', {
            date: formatDay(
              toKoreanDate(triggerAt),
              today,
              toKoreanTime(triggerAt),
            ),
          })}
        </AppText>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Pressable>
  );
}

export function UpcomingReminders() {
  const {t} = useTranslation();
  const {isActive, enableReminders} = useReminderSetting();
  const bookmarks = useBookmarkStore(state => state.bookmarks);
  const reminders = planReminders(bookmarks, useCurrentMinute());
  if (reminders.length === 0) {
    return null;
  }
  if (!isActive) {
    return (
      <NoticeBar
        icon="bell-off-outline"
        message={t('reminders.inactive')}
        onPress={enableReminders}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('reminders.upcoming')} />
      <Card variant="rows">
        <ExpandableRows initialCount={INITIAL_REMINDER_COUNT}>
          {reminders.map(reminder => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </ExpandableRows>
      </Card>
    </>
  );
}
