import {StackActions} from '@react-navigation/native';
import {t} from 'i18next';
import {showToast} from '../utils/showToast';
import {navigationRef, openAnnouncementFromNotification} from './navigationRef';

export function openAlertsScreen(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', {screen: 'Announcements'}));
  navigationRef.navigate('Alerts');
}

/** Without an id, opens the alerts screen, which lists every announcement that the user follows. */
export function openNotification(announcementId: string | null): void {
  if (announcementId === null) {
    openAlertsScreen();
    showToast({message: t('alerts.invalidNotification')});
  } else {
    openAnnouncementFromNotification(announcementId);
  }
}
