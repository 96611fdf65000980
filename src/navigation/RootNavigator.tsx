import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AlertsScreen} from '../screens/alerts/AlertsScreen';
import {BookmarksScreen} from '../screens/bookmarks/BookmarksScreen';
import {AnnouncementDetailScreen} from '../screens/detail/AnnouncementDetailScreen';
import {PdfViewerScreen} from '../screens/detail/PdfViewerScreen';
import {GlossaryScreen} from '../screens/guide/GlossaryScreen';
import {LimitsScreen} from '../screens/guide/LimitsScreen';
import {ProcessScreen} from '../screens/guide/ProcessScreen';
import {ArticleScreen} from '../screens/news/ArticleScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {ComplexScreen} from '../screens/prices/ComplexScreen';
import {NearbyPricesScreen} from '../screens/prices/NearbyPricesScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {usePrefsStore} from '../stores/prefs.store';
import type {RootStackParamList} from './navigation.types';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Metro inlines imports at their point of use, so `getComponent` defers the evaluation of a
// screen's modules until the screen is opened.
export function RootNavigator() {
  const hasCompletedOnboarding = usePrefsStore(
    state => state.hasCompletedOnboarding,
  );
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="AnnouncementDetail"
            getComponent={() => AnnouncementDetailScreen}
          />
          <Stack.Screen name="PdfViewer" getComponent={() => PdfViewerScreen} />
          <Stack.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
          <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
          <Stack.Screen
            name="NearbyPrices"
            getComponent={() => NearbyPricesScreen}
          />
          <Stack.Screen name="Complex" getComponent={() => ComplexScreen} />
          <Stack.Screen name="Process" getComponent={() => ProcessScreen} />
          <Stack.Screen name="Limits" getComponent={() => LimitsScreen} />
          <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
          <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
