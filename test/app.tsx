import {act, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../src/App';
import {navigationRef} from '../src/navigation/navigationRef';
import {hydrateStores} from '../src/stores/hydrateStores';
import {usePrefsStore} from '../src/stores/prefs.store';
import {adapters} from './device';

/** Starts the app with whatever is in storage. At the start of a test, that is a first launch. */
export async function launchApp() {
  render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function launchOnboardedApp(prefs = {}) {
  await hydrateStores();
  await usePrefsStore.setState({hasCompletedOnboarding: true, ...prefs});
  await launchApp();
}

export async function quitApp() {
  await screen.unmountAsync();
}

/** Only persisted state survives. */
export async function restartApp() {
  await quitApp();
  await launchApp();
}

export async function navigateTo(routeName, params) {
  await act(async () => navigationRef.navigate(routeName, params));
}
