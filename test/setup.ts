import {cleanupAsync, configure} from '@testing-library/react-native';
import {apiClient} from '../src/api/client';
import {applyLanguage} from '../src/i18n';
import {resetDevice, server} from './device';

configure({asyncUtilTimeout: 20_000});

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');
let requestController;

beforeEach(async () => {
  // Responses arrive over real sockets, outside act(), so React schedules them as on a phone.
  // Testing Library still wraps its own renders and events in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  applyLanguage('en');
  requestController = new AbortController();
  apiClient.defaults.signal = requestController.signal;
  await resetDevice();
});

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  // A request that settled later would write to the stores of the next test.
  requestController.abort();
  await new Promise(setImmediate);
  await server.stop();
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});
