// Each screen opens directly above the announcements list, so that Back leads to the list.
import {t} from 'i18next';
import {showToast} from '../utils/showToast';
import {navigationRef, returnToList} from './navigationRef';

export function openAlertsScreen(): void {
  returnToList();
  navigationRef.navigate('Alerts');
}

/** Without an id, opens the alerts screen, which lists every announcement that the user follows. */
export function openNotification(announcementId: string | null): void {
  if (announcementId === null) {
    openAlertsScreen();
    showToast({message: t('alerts.invalidNotification')});
  } else {
    returnToList();
    navigationRef.navigate('AnnouncementDetail', {announcementId});
  }
}
