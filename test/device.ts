// The simulated phone and server of the current test. `setup.ts` recreates them for each test.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {FakeApiServer} from '../dev/FakeApiServer';
import {configureApi} from '../src/api/client';
import {createTestAdapters} from './createTestAdapters';
import {TODAY} from './factories';

export let server: FakeApiServer;
export let adapters: ReturnType<typeof createTestAdapters>;

let currentTime;
let isConnected;
const appStateListeners = new Set();
const networkListeners = new Set();

export async function resetDevice() {
  await AsyncStorage.clear();
  setKoreanTime(`${TODAY}T12:00`);
  adapters = createTestAdapters(() => currentTime);
  server = new FakeApiServer();
  configureApi(await server.start());

  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });

  isConnected = true;
  NetInfo.fetch.mockImplementation(async () => ({isConnected}));
  NetInfo.addEventListener.mockImplementation(listener => {
    networkListeners.add(listener);
    listener({isConnected});
    return () => networkListeners.delete(listener);
  });
}

/** `dateTime` is `YYYY-MM-DDTHH:mm`, optionally with seconds. */
export function setKoreanTime(dateTime) {
  currentTime = Date.parse(`${dateTime}+09:00`);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(appState)),
  );
}

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

export async function setAirplaneMode(isEnabled) {
  isConnected = !isEnabled;
  server.failure = isEnabled ? 'disconnect' : null;
  await act(async () =>
    [...networkListeners].forEach(listener => listener({isConnected})),
  );
}

/** Fakes timeouts and intervals only, so that requests to the server still complete. */
export function enableFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}
