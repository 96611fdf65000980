import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {usePrefsStore} from '../src/stores/prefs.store';
import {launchOnboardedApp} from './app';
import {adapters, server} from './device';

export const BLOCKED_NOTICE = 'Notifications blocked – open system settings.';

/** Waits until the latest registration that the server received has `expectedFields`. */
export async function expectRegistration(expectedFields) {
  await waitFor(() =>
    expect(server.deviceRegistrations.at(-1)).toMatchObject(expectedFields),
  );
  await waitFor(() =>
    expect(usePrefsStore.getState().syncStatus).toBe('synced'),
  );
}

/** Starts the app as a user who has enabled alerts, and waits until the device is registered. */
export async function launchAppWithAlerts(prefs = {}) {
  adapters.pushService.permission = 'granted';
  await launchOnboardedApp({isOptedIn: true, ...prefs});
  await expectRegistration({enabled: true});
}

export async function openSettings() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Settings'}));
}

export function getAlertsSwitch() {
  return screen.getByRole('switch', {name: 'Alerts'});
}
