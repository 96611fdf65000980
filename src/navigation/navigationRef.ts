import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type {RootStackParamList} from './navigation.types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Closes the stacked screens and selects the announcements tab. */
export function returnToList(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', {screen: 'Announcements'}));
}
