import {cleanupAsync, configure} from '@testing-library/react-native';
import {applyLanguage} from '../src/i18n';
import {resetDevice, server} from './device';

configure({asyncUtilTimeout: 20_000});

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

beforeEach(async () => {
  // Responses arrive over real sockets, outside act(), so React schedules them as on a phone.
  // Testing Library still wraps its own renders and events in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  applyLanguage('en');
  await resetDevice();
});

afterEach(async () => {
  await cleanupAsync();
  await server.stop();
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});
