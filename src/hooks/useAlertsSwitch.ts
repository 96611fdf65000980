import {useTranslation} from 'react-i18next';
import {useAdapters} from '../adapters/AdaptersContext';
import {
  selectIsBlocked,
  selectIsEnabled,
  updatePrefs,
  usePrefsStore,
} from '../stores/prefs.store';
import {refreshRegistration} from '../stores/syncDevice';
import {showToast} from '../utils/showToast';
import {useNotificationPermission} from './useNotificationPermission';

export function useAlertsSwitch() {
  const {t} = useTranslation();
  const {pushService} = useAdapters();
  const {requestPermission} = useNotificationPermission();
  const isEnabled = usePrefsStore(selectIsEnabled);

  async function enableAlerts() {
    await requestPermission();
    // Stored after a refusal too, so that alerts start once the system settings allow them.
    updatePrefs({isOptedIn: true});
    if (selectIsBlocked(usePrefsStore.getState())) {
      showToast({
        message: t('settings.blockedToast.message'),
        action: {
          label: t('settings.blockedToast.action'),
          onPress: () => pushService.openSystemSettings(),
        },
      });
    } else {
      // After a token failure the prefs are unchanged, so nothing else starts a sync.
      await refreshRegistration(pushService);
    }
  }

  function disableAlerts() {
    updatePrefs({isOptedIn: false});
  }

  return {isEnabled, enableAlerts, disableAlerts};
}
