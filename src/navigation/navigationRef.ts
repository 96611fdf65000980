import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type {RootStackParamList} from './navigation.types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Opens Detail directly above the announcements list, so that Back leads to the list. */
export function openAnnouncementFromNotification(announcementId: string): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', {screen: 'Announcements'}));
  navigationRef.dispatch(
    StackActions.push('AnnouncementDetail', {announcementId}),
  );
}
