import {StackActions, useNavigation} from '@react-navigation/native';

/** Returns a function that closes the stacked screens and selects the announcements tab. */
export function useReturnToList(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Announcements'}));
}
