import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  BLOCKED_NOTICE,
  expectRegistration,
  getAlertsSwitch,
  launchAppWithAlerts,
  openSettings,
} from '../../test/alerts';
import {
  launchApp,
  launchOnboardedApp,
  quitApp,
  restartApp,
} from '../../test/app';
import {
  adapters,
  enableFakeTimers,
  returnToForeground,
  server,
  setAirplaneMode,
} from '../../test/device';
import {HANAM, SUWON, YONGIN} from '../../test/factories';
import {pressButton, pressControl} from '../../test/press';
import {apiClient} from '../api/client';
import {updatePrefs} from '../stores/prefs.store';
import {syncDevice} from '../stores/syncDevice';
import {RESYNC_DELAY_MS} from './useDeviceSync';

const UNSYNCED_NOTICE = /have not reached the server yet/;
const TOKEN_NOTICE = /Alerts could not be turned on/;

async function failQuietHoursEdit(failure) {
  await launchAppWithAlerts();
  await openSettings();
  server.failure = failure;
  pressControl('switch', /Quiet hours/);
  await screen.findByText(UNSYNCED_NOTICE);
  server.failure = null;
}

async function launchWithoutToken() {
  adapters.pushService.permission = 'granted';
  adapters.pushService.token = null;
  await launchOnboardedApp({isOptedIn: true});
  await openSettings();
  await screen.findByText(TOKEN_NOTICE);
}

afterEach(() => {
  apiClient.interceptors.request.clear();
});

describe.each([
  ['launch', restartApp],
  ['foreground', returnToForeground],
])('on the next %s', (_eventName, resumeApp) => {
  it('sends unchanged prefs again', async () => {
    await launchAppWithAlerts();

    await resumeApp();

    await waitFor(() => expect(server.deviceRegistrations).toHaveLength(2));
  });

  it.each([
    ['permission was revoked', {permission: 'denied'}],
    ['channel was blocked', {hasBlockedChannel: true}],
  ])('disables alerts if the %s', async (_cause, systemSettings) => {
    await launchAppWithAlerts();
    Object.assign(adapters.pushService, systemSettings);

    await resumeApp();

    await expectRegistration({enabled: false});
    await openSettings();
    expect(screen.getByText(BLOCKED_NOTICE)).toBeOnTheScreen();
    expect(getAlertsSwitch()).not.toBeChecked();
  });

  it('enables alerts if a refused permission was granted', async () => {
    adapters.pushService.permission = 'denied';
    await launchOnboardedApp({isOptedIn: true});
    await openSettings();
    await screen.findByText(BLOCKED_NOTICE);
    adapters.pushService.permission = 'granted';

    await resumeApp();

    await expectRegistration({enabled: true});
  });

  it('requests the token again after a failure', async () => {
    await launchWithoutToken();
    adapters.pushService.token = 'late-token';

    await resumeApp();

    await expectRegistration({pushToken: 'late-token', enabled: true});
  });

  it('replaces a token that rotated without an event', async () => {
    await launchAppWithAlerts();
    adapters.pushService.token = 'rotated-token';

    await resumeApp();

    await expectRegistration({
      pushToken: 'rotated-token',
      previousPushToken: 'dev-token',
    });
  });

  it('sends an edit whose request failed', async () => {
    await failQuietHoursEdit('disconnect');

    await resumeApp();

    await expectRegistration({quietHours: false});
  });
});

describe('token', () => {
  it('keeps alerts off while the platform issues none', async () => {
    await launchWithoutToken();

    expect(getAlertsSwitch()).not.toBeChecked();
    expect(server.deviceRegistrations).toEqual([]);
  });

  it('is requested again when the user switches alerts on', async () => {
    await launchWithoutToken();
    adapters.pushService.token = 'late-token';

    pressControl('switch', 'Alerts');

    await expectRegistration({pushToken: 'late-token'});
  });

  it('stays registered when a later request for it fails', async () => {
    await launchAppWithAlerts();
    adapters.pushService.token = null;

    await restartApp();

    await waitFor(() => expect(server.deviceRegistrations).toHaveLength(2));
    await expectRegistration({pushToken: 'dev-token', enabled: true});
  });

  it('is replaced when it rotates in the foreground', async () => {
    await launchAppWithAlerts();

    adapters.pushService.emitTokenRefresh('rotated-token');

    await expectRegistration({
      pushToken: 'rotated-token',
      previousPushToken: 'dev-token',
    });
  });

  it('replaces both earlier tokens if the request of the second one failed', async () => {
    await launchAppWithAlerts();
    await openSettings();
    server.failure = 503;
    adapters.pushService.emitTokenRefresh('second-token');
    await screen.findByText(UNSYNCED_NOTICE);
    server.failure = null;

    adapters.pushService.emitTokenRefresh('third-token');

    await waitFor(() =>
      expect(server.deviceRegistrations.slice(1)).toMatchObject([
        {pushToken: 'third-token', previousPushToken: 'dev-token'},
        {pushToken: 'third-token', previousPushToken: 'second-token'},
      ]),
    );
  });

  it('is not named again once the server has confirmed its replacement', async () => {
    await launchAppWithAlerts();
    adapters.pushService.emitTokenRefresh('rotated-token');
    await expectRegistration({pushToken: 'rotated-token'});

    await returnToForeground();

    await expectRegistration({previousPushToken: null});
  });
});

describe('an edit', () => {
  it.each([422, 429, 500, 'disconnect', 'captive-portal'])(
    'that failed with %s is sent again from the notice',
    async failure => {
      await failQuietHoursEdit(failure);

      fireEvent.press(screen.getByText(UNSYNCED_NOTICE));

      await expectRegistration({quietHours: false});
      expect(screen.queryByText(UNSYNCED_NOTICE)).not.toBeOnTheScreen();
    },
  );

  it('is sent when the network returns', async () => {
    await launchAppWithAlerts();
    await openSettings();
    await setAirplaneMode(true);
    pressControl('switch', /Quiet hours/);
    await screen.findByText(UNSYNCED_NOTICE);

    await setAirplaneMode(false);

    await expectRegistration({quietHours: false});
  });

  it('cannot overtake an earlier, slower one', async () => {
    await launchAppWithAlerts();
    await openSettings();
    pressButton(/Followed regions/);
    let releaseFirstRequest;
    const firstRequestDelay = new Promise(
      resolve => (releaseFirstRequest = resolve),
    );
    apiClient.interceptors.request.use(async request => {
      if (request.data?.regions.length === 1) {
        await firstRequestDelay;
      }
      return request;
    });

    for (const regionName of ['Suwon', 'Hanam', 'Yongin']) {
      await act(async () => pressControl('checkbox', regionName));
    }
    releaseFirstRequest();

    await expectRegistration({regions: [SUWON, HANAM, YONGIN]});
    expect(server.deviceRegistrations.map(({regions}) => regions)).toEqual([
      ['all'],
      [SUWON],
      [SUWON, HANAM, YONGIN],
    ]);
  });

  it('is sent once more after an earlier one failed, which the server may apply late', async () => {
    await launchAppWithAlerts();
    enableFakeTimers();
    server.failure = 'disconnect';
    await act(() => syncDevice(adapters.pushService));
    server.failure = null;
    await act(async () => updatePrefs({regions: [HANAM]}));
    await act(() => syncDevice(adapters.pushService));
    server.deviceRegistrations.length = 0;

    jest.advanceTimersByTime(RESYNC_DELAY_MS);
    jest.useRealTimers();

    await expectRegistration({regions: [HANAM]});
  });
});

it('reports nothing as unsent after an offline launch without edits', async () => {
  await launchAppWithAlerts();
  await quitApp();
  await setAirplaneMode(true);

  await launchApp();
  await syncDevice(adapters.pushService);

  await openSettings();
  expect(screen.queryByText(UNSYNCED_NOTICE)).not.toBeOnTheScreen();
});
