// The parts of `PushService` that both platforms implement with notify-kit.
import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';
import type {NotificationPermission} from '../PushService';

const PERMISSION_BY_STATUS: Record<
  AuthorizationStatus,
  NotificationPermission
> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export async function requestPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.requestPermission();
  return PERMISSION_BY_STATUS[authorizationStatus];
}

/** Call it once, from the entry point: notify-kit keeps a single background handler. */
export function setTapHandler(
  onTap: (notification: Notification) => void,
): void {
  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS && detail.notification) {
      onTap(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}
