import {useAdapters} from '../adapters/AdaptersContext';
import {setRemindersEnabled, useBookmarkStore} from '../stores/bookmark.store';
import {useNotificationPermission} from './useNotificationPermission';

interface ReminderSetting {
  /** True only if a reminder can be displayed: the switch is on and permission is granted. */
  isActive: boolean;
  isPermissionDenied: boolean;
  enableReminders: () => Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const {pushService} = useAdapters();
  const {permission, requestPermission} = useNotificationPermission();
  const isEnabled = useBookmarkStore(state => state.areRemindersEnabled);
  const isPermissionDenied = permission === 'denied';

  async function enableReminders() {
    setRemindersEnabled(true);
    const response = await requestPermission();
    // After an earlier refusal the system shows no prompt, and only its settings can grant it.
    if (response === 'denied' && isPermissionDenied) {
      await pushService.openSystemSettings();
    }
  }

  return {
    isActive: isEnabled && permission === 'granted',
    isPermissionDenied,
    enableReminders,
  };
}
