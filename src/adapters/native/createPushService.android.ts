import {getApps} from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  type Messaging,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  type RemoteMessage,
  setAutoInitEnabled,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import {t} from 'i18next';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import {createBufferedEmitter} from '../../utils/createBufferedEmitter';
import {
  type NotificationData,
  readAnnouncementId,
} from '../../utils/announcements/readAnnouncementId';
import type {PushMessage, PushService} from '../PushService';
import {getPermission, requestPermission, setTapHandler} from './notifyKit';

// The server names this channel in each message.
const CHANNEL_ID = 'announcements';

interface TappedNotification {
  id?: string;
  data?: NotificationData;
}

function toPushMessage({notification, data}: RemoteMessage): PushMessage {
  return {
    title: notification?.title ?? '',
    body: notification?.body ?? '',
    announcementId: readAnnouncementId(data),
  };
}

function toTappedNotification(message: RemoteMessage): TappedNotification {
  return {id: message.messageId, data: message.data};
}

async function registerWithFcm(messaging: Messaging | null): Promise<string> {
  if (messaging === null) {
    throw new Error('The app was built without google-services.json');
  }
  // The channel must exist before the first push. Creating it again only updates its name.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('alerts.channelName'),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
  });
  // firebase.json disables this, so that Google is not contacted until the user enables alerts.
  await setAutoInitEnabled(messaging, true);
  return getToken(messaging);
}

/** Firebase reports taps on pushes, and notify-kit reports taps on reminders. */
function observeTaps(messaging: Messaging | null): PushService['onOpen'] {
  const tapEmitter = createBufferedEmitter<string | null>();
  const reportedIds = new Set<TappedNotification['id']>();

  function reportTap({id, data}: TappedNotification) {
    reportedIds.add(id);
    tapEmitter.emit(readAnnouncementId(data));
  }

  // Both libraries also return, as the initial notification, a tap that they already emitted.
  function reportInitialTap(notification?: TappedNotification | null) {
    if (notification && !reportedIds.has(notification.id)) {
      reportTap(notification);
    }
  }

  async function readInitialPush() {
    const message = messaging && (await getInitialNotification(messaging));
    reportInitialTap(message && toTappedNotification(message));
  }

  async function readInitialReminder() {
    reportInitialTap((await notifee.getInitialNotification())?.notification);
  }

  setTapHandler(reportTap);
  if (messaging) {
    onNotificationOpenedApp(messaging, message => {
      reportTap(toTappedNotification(message));
      // Firebase retains this message until it is read, and it would hide the next launch's tap.
      return readInitialPush();
    });
  }

  return handler => {
    // Read here, because a push can start the process long before a tap creates the activity.
    readInitialPush();
    readInitialReminder();
    return tapEmitter.subscribe(handler);
  };
}

export function createPushService(): PushService {
  const messaging = getApps().length > 0 ? getMessaging() : null;
  const tokenEmitter = createBufferedEmitter<string>();
  const messageEmitter = createBufferedEmitter<PushMessage>();

  if (messaging) {
    onTokenRefresh(messaging, tokenEmitter.emit);
    onMessage(messaging, message =>
      messageEmitter.emit(toPushMessage(message)),
    );
    // The system displays background pushes, but Firebase logs a warning without a handler.
    setBackgroundMessageHandler(messaging, async () => {});
  }

  return {
    platform: 'android',
    getPermission,
    requestPermission,
    isChannelBlocked: () => notifee.isChannelBlocked(CHANNEL_ID),
    openSystemSettings: () => notifee.openNotificationSettings(),
    getToken: () => registerWithFcm(messaging),
    onTokenRefresh: tokenEmitter.subscribe,
    onMessage: messageEmitter.subscribe,
    onOpen: observeTaps(messaging),
  };
}
