import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {launchOnboardedApp, quitApp} from '../test/app';
import {adapters} from '../test/device';
import {App} from './App';

it.each([
  ['ko-KR', '모집공고'],
  ['fr-FR', 'Announcements'],
])('follows the device locale %s', async (deviceLocale, expectedTitle) => {
  adapters.deviceLocale = deviceLocale;

  await launchOnboardedApp();

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

it('recovers from unreadable storage with the stored data intact', async () => {
  await launchOnboardedApp();
  await quitApp();
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => console.error.mockClear());
  render(<App adapters={adapters} />);

  fireEvent.press(await screen.findByRole('button', {name: 'Restart'}));

  expect(
    await screen.findByRole('heading', {name: 'Announcements'}),
  ).toBeOnTheScreen();
});

describe('on Android', () => {
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => platform.restore());

  it('keeps the screens above the keyboard', async () => {
    await launchOnboardedApp();
    const appFrame = screen.getByTestId('app-frame');
    fireEvent(appFrame, 'layout', {
      nativeEvent: {layout: {y: 0, height: 800}},
      persist: () => {},
    });

    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 500, height: 300},
    });

    await waitFor(() => expect(appFrame).toHaveStyle({paddingBottom: 300}));
  });
});
