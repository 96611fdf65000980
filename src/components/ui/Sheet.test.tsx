import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {launchOnboardedApp, navigateTo} from '../../../test/app';
import {pressButton} from '../../../test/press';

function openFilterSheet() {
  pressButton('Filters');
  return screen.getByRole('button', {name: 'Reset'});
}

it("closes on Android's back button", async () => {
  await launchOnboardedApp();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const sheetButton = openFilterSheet();
  const [, handleBack] = addBackListener.mock.lastCall;
  platform.restore();

  await act(async () => handleBack());

  expect(sheetButton).not.toBeOnTheScreen();
});

it('closes when another screen opens', async () => {
  await launchOnboardedApp();
  const sheetButton = openFilterSheet();

  await navigateTo('Bookmarks');

  expect(sheetButton).not.toBeOnTheScreen();
});
