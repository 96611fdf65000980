import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../adapters/AdaptersContext';
import {selectIsBlocked, usePrefsStore} from '../../stores/prefs.store';
import {syncDevice} from '../../stores/syncDevice';
import {NoticeBar} from '../ui/NoticeBar';

/** Names the fault that keeps alerts from arriving as configured, or else renders `fallback`. */
export function DeliveryNotice({fallback}: {fallback?: ReactNode}) {
  const {t} = useTranslation();
  const {pushService} = useAdapters();
  const prefs = usePrefsStore();

  if (selectIsBlocked(prefs)) {
    return (
      <NoticeBar
        icon="bell-off-outline"
        message={t('settings.notices.blocked')}
        onPress={() => pushService.openSystemSettings()}
      />
    );
  }
  if (prefs.isTokenUnavailable || prefs.syncStatus === 'failed') {
    const fault = prefs.isTokenUnavailable ? 'tokenUnavailable' : 'unsynced';
    return (
      <NoticeBar
        icon="cloud-alert-outline"
        message={t(`settings.notices.${fault}`)}
        onPress={() => syncDevice(pushService)}
      />
    );
  }
  return fallback;
}
