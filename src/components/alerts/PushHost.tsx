import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAdapters} from '../../adapters/AdaptersContext';
import type {PushMessage} from '../../adapters/PushService';
import {useDeviceSync} from '../../hooks/useDeviceSync';
import {openNotification} from '../../navigation/openNotification';
import {syncLiveUpdate} from '../../stores/announcement.store';
import {PushBanner} from './PushBanner';

/** A push that the server sends again replaces its first copy. */
function prependMessage(messages: PushMessage[], message: PushMessage) {
  const otherMessages = messages.filter(
    ({announcementId}) => announcementId !== message.announcementId,
  );
  return [message, ...otherMessages];
}

/** Keeps the device registered, opens tapped notifications and shows foreground pushes. */
export function PushHost() {
  const {pushService, getCurrentTime} = useAdapters();
  const [messages, setMessages] = useState<PushMessage[]>([]);
  useDeviceSync();

  useEffect(
    () =>
      pushService.onMessage(message => {
        AccessibilityInfo.announceForAccessibility(message.title);
        setMessages(current => prependMessage(current, message));
        syncLiveUpdate(getCurrentTime);
      }),
    [pushService, getCurrentTime],
  );

  useEffect(
    () =>
      pushService.onOpen(announcementId => {
        setMessages([]);
        openNotification(announcementId);
      }),
    [pushService],
  );

  return (
    messages.length > 0 && (
      <PushBanner
        message={messages[0]}
        otherMessageCount={messages.length - 1}
        onDismiss={() => setMessages([])}
      />
    )
  );
}
