import PushNotificationIOS, {
  type PushNotification,
} from '@react-native-community/push-notification-ios';
import {Linking} from 'react-native';
import {createBufferedEmitter} from '../../utils/createBufferedEmitter';
import {readAnnouncementId} from '../../utils/announcements/readAnnouncementId';
import type {PushMessage, PushService} from '../PushService';
import {getPermission, requestPermission, setTapHandler} from './notifyKit';

// iOS calls neither registration callback while APNs is unreachable.
const REGISTRATION_TIMEOUT_MS = 10_000;

interface TokenRequest {
  resolve: (token: string) => void;
  reject: (error: Error) => void;
}

function toPushMessage(notification: PushNotification): PushMessage {
  const body = notification.getMessage();
  return {
    title: notification.getTitle(),
    body: typeof body === 'string' ? body : '',
    announcementId: readAnnouncementId(notification.getData()),
  };
}

function createTokenSource(): Pick<PushService, 'getToken' | 'onTokenRefresh'> {
  const tokenEmitter = createBufferedEmitter<string>();
  const pendingRequests: TokenRequest[] = [];

  function rejectRequests({message}: {message: string}) {
    pendingRequests.splice(0).forEach(({reject}) => reject(new Error(message)));
  }

  function handleToken(token: string) {
    // A token that nothing awaits is a rotation, or arrived after the timeout.
    if (pendingRequests.length === 0) {
      tokenEmitter.emit(token);
    }
    pendingRequests.splice(0).forEach(({resolve}) => resolve(token));
  }

  function getToken(): Promise<string> {
    const timer = setTimeout(
      () =>
        rejectRequests({
          message: `APNs registration timed out after ${REGISTRATION_TIMEOUT_MS} ms`,
        }),
      REGISTRATION_TIMEOUT_MS,
    );
    return new Promise<string>((resolve, reject) => {
      pendingRequests.push({resolve, reject});
      // This is the library's only call that registers with APNs.
      PushNotificationIOS.requestPermissions().catch(rejectRequests);
    }).finally(() => clearTimeout(timer));
  }

  PushNotificationIOS.addEventListener('register', handleToken);
  PushNotificationIOS.addEventListener('registrationError', rejectRequests);
  return {getToken, onTokenRefresh: tokenEmitter.subscribe};
}

export function createPushService(): PushService {
  const messageEmitter = createBufferedEmitter<PushMessage>();
  const tapEmitter = createBufferedEmitter<string | null>();

  // AppDelegate forwards each foreground push to this event and suppresses the system banner.
  PushNotificationIOS.addEventListener('notification', notification =>
    messageEmitter.emit(toPushMessage(notification)),
  );
  // Also receives the tap of a cold start. `getInitialNotification` returns null for a push.
  setTapHandler(({data}) => tapEmitter.emit(readAnnouncementId(data)));

  return {
    platform: 'ios',
    getPermission,
    requestPermission,
    isChannelBlocked: async () => false,
    openSystemSettings: () => Linking.openSettings(),
    ...createTokenSource(),
    onMessage: messageEmitter.subscribe,
    onOpen: tapEmitter.subscribe,
  };
}
