import type {PushService} from '../adapters/PushService';
import {getLanguage} from '../i18n';
import {registerDevice} from '../services/device.service';
import type {DeviceRegistration} from '../types/prefs.types';
import {createSerialTask} from '../utils/createSerialTask';
import {type PrefsState, selectIsAllowed, usePrefsStore} from './prefs.store';

function recordFailure(changes: Partial<PrefsState>): void {
  usePrefsStore.setState(({failureCount}) => ({
    ...changes,
    failureCount: failureCount + 1,
  }));
}

async function refreshPermission(pushService: PushService): Promise<void> {
  const isChannelBlocked = await pushService.isChannelBlocked();
  const permission = await pushService.getPermission();
  usePrefsStore.setState({permission, isChannelBlocked});
}

/** A failure keeps the stored token, so that starting offline does not disable alerts. */
async function refreshToken(pushService: PushService): Promise<void> {
  try {
    const pushToken = await pushService.getToken();
    usePrefsStore.setState({pushToken, isTokenUnavailable: false});
  } catch {
    const {pushToken} = usePrefsStore.getState();
    recordFailure({isTokenUnavailable: pushToken === null});
  }
}

/** Returns null for a device that never enabled alerts, which sends nothing to the server. */
function buildRegistration({platform}: PushService): DeviceRegistration | null {
  const state = usePrefsStore.getState();
  const {pushToken, regions, supplyTypes, quietHours} = state;
  if (pushToken === null) {
    return null;
  }
  return {
    pushToken,
    platform,
    language: getLanguage(),
    enabled: selectIsAllowed(state),
    regions: regions.length > 0 ? regions : ['all'],
    supplyTypes: supplyTypes.length > 0 ? supplyTypes : ['all'],
    quietHours,
  };
}

function isSynced(registration: DeviceRegistration | null): boolean {
  const {syncedRegistration, syncStatus} = usePrefsStore.getState();
  return (
    syncStatus === 'synced' &&
    JSON.stringify(registration) === JSON.stringify(syncedRegistration)
  );
}

/** Names each earlier token in a request, so that the server transfers its held pushes. */
async function replaceRegistration(
  registration: DeviceRegistration,
): Promise<void> {
  const {pushToken} = registration;
  const previousTokens = usePrefsStore
    .getState()
    .sentTokens.filter(token => token !== pushToken);
  usePrefsStore.setState({sentTokens: [...previousTokens, pushToken]});

  if (previousTokens.length === 0) {
    await registerDevice({...registration, previousPushToken: null});
  }
  for (const previousPushToken of previousTokens) {
    await registerDevice({...registration, previousPushToken});
  }
}

/** Requests never overlap and each carries the latest state, so edits arrive in order. */
const sendRegistration = createSerialTask(async (pushService: PushService) => {
  const registration = buildRegistration(pushService);
  const hasChanges = !isSynced(registration);
  const {isResendDue} = usePrefsStore.getState();
  if (registration === null || !(hasChanges || isResendDue)) {
    return;
  }
  usePrefsStore.setState({
    syncStatus: hasChanges ? 'sending' : 'synced',
    isResendDue: false,
  });
  try {
    await replaceRegistration(registration);
    usePrefsStore.setState({
      sentTokens: [registration.pushToken],
      syncedRegistration: registration,
      syncStatus: 'synced',
    });
  } catch {
    recordFailure({syncStatus: hasChanges ? 'failed' : 'synced'});
  }
});

/** Reads the permission and the token from the platform, and sends any change. */
export const refreshRegistration = createSerialTask(
  async (pushService: PushService) => {
    await refreshPermission(pushService);
    if (selectIsAllowed(usePrefsStore.getState())) {
      await refreshToken(pushService);
    }
    await sendRegistration(pushService);
  },
);

/** Sends the registration even if it is unchanged, which restores a device that the server lost. */
export function syncDevice(pushService: PushService): Promise<void> {
  usePrefsStore.setState({isResendDue: true});
  return refreshRegistration(pushService);
}

/** Sends an edit with the stored token, because a token request can take seconds. */
export async function sendEditedPrefs(pushService: PushService): Promise<void> {
  if (!isSynced(buildRegistration(pushService))) {
    await sendRegistration(pushService);
  }
}
