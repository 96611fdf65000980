import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useState} from 'react';
import {PushHost} from '../components/alerts/PushHost';
import {ReminderHost} from '../components/reminders/ReminderHost';
import {ToastHost} from '../components/ui/ToastHost';
import {useAnnouncementSync} from '../hooks/useAnnouncementSync';
import {useColors} from '../hooks/useColors';
import {usePrefsStore} from '../stores/prefs.store';
import {navigationRef} from './navigationRef';
import {RootNavigator} from './RootNavigator';

export function AppNavigation() {
  const {background} = useColors();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const hasCompletedOnboarding = usePrefsStore(
    state => state.hasCompletedOnboarding,
  );
  useAnnouncementSync();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{...DefaultTheme, colors: {...DefaultTheme.colors, background}}}
      onReady={() => setIsNavigationReady(true)}>
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
      {/* These open Detail on a notification tap, so they mount once that route exists. */}
      {isNavigationReady && hasCompletedOnboarding && (
        <>
          <PushHost />
          <ReminderHost />
        </>
      )}
      <ToastHost />
    </NavigationContainer>
  );
}
