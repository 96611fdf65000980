import {useAdapters} from '../adapters/AdaptersContext';
import {setRemindersEnabled, useBookmarkStore} from '../stores/bookmark.store';
import {usePrefsStore} from '../stores/prefs.store';
import {useNotificationPermission} from './useNotificationPermission';

interface ReminderSetting {
  /** True only if a reminder can be displayed: the switch is on and the system allows it. */
  isActive: boolean;
  /** True if the system blocks all of the app's notifications, or only its reminders. */
  isPermissionDenied: boolean;
  enableReminders: () => Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const {pushService} = useAdapters();
  const {permission, requestPermission} = useNotificationPermission();
  const isEnabled = useBookmarkStore(state => state.areRemindersEnabled);
  const isChannelBlocked = usePrefsStore(
    state => state.isReminderChannelBlocked,
  );

  async function enableReminders() {
    setRemindersEnabled(true);
    const response = await requestPermission();
    // After an earlier refusal the system shows no prompt, and only its settings can grant it.
    const isDeniedAgain = permission === 'denied' && response === 'denied';
    if (isDeniedAgain || isChannelBlocked) {
      await pushService.openSystemSettings();
    }
  }

  return {
    isActive: isEnabled && permission === 'granted' && !isChannelBlocked,
    isPermissionDenied: permission === 'denied' || isChannelBlocked,
    enableReminders,
  };
}
