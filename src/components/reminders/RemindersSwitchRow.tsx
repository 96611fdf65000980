import {useTranslation} from 'react-i18next';
import {useReminderSetting} from '../../hooks/useReminderSetting';
import {setRemindersEnabled} from '../../stores/bookmark.store';
import {SwitchRow} from '../ui/SwitchRow';

export function RemindersSwitchRow() {
  const {t} = useTranslation();
  const {isActive, isPermissionDenied, enableReminders} = useReminderSetting();
  return (
    <SwitchRow
      icon="calendar-clock-outline"
      title={t('reminders.title')}
      description={t(
        isPermissionDenied
          ? 'reminders.needsPermission'
          : 'reminders.description',
      )}
      isOn={isActive}
      onChange={isOn => (isOn ? enableReminders() : setRemindersEnabled(false))}
    />
  );
}
