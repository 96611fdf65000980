import {t} from 'i18next';
import type {ReminderScheduler} from '../adapters/ReminderScheduler';
import {createSerialTask} from '../utils/createSerialTask';
import {scheduleReminders} from '../utils/alerts/scheduleReminders';
import {showToast} from '../utils/showToast';
import {useBookmarkStore} from './bookmark.store';
import {usePrefsStore} from './prefs.store';

/** Applies the current bookmarks, switch and permission. A failure shows a toast. */
export const syncReminders = createSerialTask(
  async (scheduler: ReminderScheduler, getCurrentTime: () => number) => {
    const {bookmarks, areRemindersEnabled} = useBookmarkStore.getState();
    const {permission} = usePrefsStore.getState();
    const isActive = areRemindersEnabled && permission === 'granted';
    try {
      // A blocked channel keeps its alarms, because it can be unblocked while the app is closed.
      const isReminderChannelBlocked = await scheduler.isChannelBlocked();
      usePrefsStore.setState({isReminderChannelBlocked});
      await scheduleReminders(
        scheduler,
        isActive ? bookmarks : [],
        getCurrentTime,
      );
    } catch {
      showToast({message: t('reminders.schedulingFailed')});
    }
  },
);
