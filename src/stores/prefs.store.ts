import type {NotificationPermission} from '../adapters/PushService';
import type {DeviceRegistration, NotificationPrefs} from '../types/prefs.types';
import {createPersistedStore} from './createPersistedStore';

export interface PrefsState extends NotificationPrefs {
  hasCompletedOnboarding: boolean;
  /** The announcements that existed at onboarding, which are never unread. Null until known. */
  baselineIds: string[] | null;

  // The system's settings, as last read.
  permission: NotificationPermission;
  isChannelBlocked: boolean;
  isReminderChannelBlocked: boolean;

  pushToken: string | null;
  /** True if the platform was asked for a token and has never issued one. */
  isTokenUnavailable: boolean;
  /** The tokens by which the server may know this device. It can apply a request that timed out. */
  sentTokens: string[];
  /** The last registration that the server confirmed. */
  syncedRegistration: DeviceRegistration | null;
  /** `sending` and `failed` mean that the server may hold different prefs. */
  syncStatus: 'synced' | 'sending' | 'failed';
  isResendDue: boolean;
  /** The number of failed token and registration requests since launch. */
  failureCount: number;
}

export const DEFAULT_PREFS: NotificationPrefs = {
  isOptedIn: false,
  regions: [],
  supplyTypes: [],
  quietHours: true,
};

export const usePrefsStore = createPersistedStore<PrefsState>({
  name: 'prefs',
  version: 1,
  initialState: {
    ...DEFAULT_PREFS,
    hasCompletedOnboarding: false,
    baselineIds: null,
    permission: 'undetermined',
    isChannelBlocked: false,
    isReminderChannelBlocked: false,
    pushToken: null,
    isTokenUnavailable: false,
    sentTokens: [],
    syncedRegistration: null,
    syncStatus: 'synced',
    isResendDue: false,
    failureCount: 0,
  },
  partialize: state => ({...state, failureCount: 0}),
  isValid: ({regions, supplyTypes}) =>
    Array.isArray(regions) && Array.isArray(supplyTypes),
});

export function updatePrefs(prefs: Partial<NotificationPrefs>): void {
  usePrefsStore.setState(prefs);
}

export function completeOnboarding(prefs: NotificationPrefs): void {
  usePrefsStore.setState({...prefs, hasCompletedOnboarding: true});
}

export function setBaselineIds(baselineIds: string[]): void {
  usePrefsStore.setState({baselineIds});
}

export function setPermission(permission: NotificationPermission): void {
  usePrefsStore.setState({permission});
}

export function selectIsBlocked(state: PrefsState): boolean {
  return state.permission === 'denied' || state.isChannelBlocked;
}

/** True if both the user and the system allow alerts. */
export function selectIsAllowed(state: PrefsState): boolean {
  return (
    state.isOptedIn && state.permission === 'granted' && !state.isChannelBlocked
  );
}

export function selectIsEnabled(state: PrefsState): boolean {
  return selectIsAllowed(state) && !state.isTokenUnavailable;
}
