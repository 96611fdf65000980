import {useEffect, useLayoutEffect, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Adapters} from './adapters/adapters.types';
import {AdaptersContext} from './adapters/AdaptersContext';
import {LargeTextProvider} from './components/ui/LargeTextContext';
import {useLanguage} from './hooks/useLanguage';
import {applyLanguage} from './i18n';
import {AppNavigation} from './navigation/AppNavigation';
import {CrashScreen} from './screens/CrashScreen';
import {hydrateStores} from './stores/hydrateStores';

function HydratedApp() {
  const {showBoundary} = useErrorBoundary();
  const [isHydrated, setIsHydrated] = useState(false);
  const language = useLanguage();

  useLayoutEffect(() => applyLanguage(language), [language]);

  useEffect(() => {
    hydrateStores().then(() => setIsHydrated(true), showBoundary);
  }, [showBoundary]);

  return isHydrated ? (
    <AppNavigation />
  ) : (
    <View className="flex-1 bg-background" />
  );
}

export function App({adapters}: {adapters: Adapters}) {
  const isDark = useColorScheme() === 'dark';
  const fontScale = adapters.useFontScale();
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          {/* Android does not resize an edge-to-edge window. On iOS, scroll views add an inset. */}
          <KeyboardAvoidingView
            testID="app-frame"
            behavior={Platform.OS === 'android' ? 'padding' : undefined}
            style={StyleSheet.absoluteFill}>
            <LargeTextProvider fontScale={fontScale}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <HydratedApp />
              </ErrorBoundary>
            </LargeTextProvider>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
