import {useCallback} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import type {NotificationPermission} from '../adapters/PushService';
import {setPermission, usePrefsStore} from '../stores/prefs.store';

interface NotificationPermissionControl {
  /** Read again at each launch and return to the foreground. */
  permission: NotificationPermission;
  requestPermission: () => Promise<NotificationPermission>;
}

export function useNotificationPermission(): NotificationPermissionControl {
  const {pushService} = useAdapters();
  const permission = usePrefsStore(state => state.permission);

  const requestPermission = useCallback(async () => {
    const response = await pushService
      .requestPermission()
      // A prompt that the system fails to show leaves the permission unchanged.
      .catch(() => usePrefsStore.getState().permission);
    setPermission(response);
    return response;
  }, [pushService]);

  return {permission, requestPermission};
}
