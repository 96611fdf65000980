import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {launchOnboardedApp} from '../../../test/app';
import {adapters, setAirplaneMode} from '../../../test/device';
import {launchGuide} from '../../../test/guide';
import {pressButton, pressControl, selectOption} from '../../../test/press';

function enterSearchText(text) {
  fireEvent.changeText(screen.getByPlaceholderText('Search the guide'), text);
}

it('shows the bundled answers offline on first launch', async () => {
  await setAirplaneMode(true);

  await launchGuide();

  expect(screen.getByText('monthly average before tax')).toBeOnTheScreen();
});

it('shows Korean content on a Korean device', async () => {
  adapters.deviceLocale = 'ko-KR';
  await launchOnboardedApp();

  pressControl('tab', '가이드');

  expect(screen.getByText('소득은 세전 금액으로 보나요?')).toBeOnTheScreen();
});

it('lists only the questions of the selected topic', async () => {
  await launchGuide();

  selectOption('Assets');

  expect(screen.getByText('Can I apply if I own a car?')).toBeOnTheScreen();
  expect(screen.queryByText('Is income measured before tax?')).toBeNull();
});

it.each([
  ['parent 60', /parent aged 60/, /Not for public rentals/],
  ['lease deposit', /current lease deposit/, /landlord holds counts/],
  ['void', /each apply/, /one household void both/],
])('finds the answer to "%s" in any topic', async (text, question, answer) => {
  await launchGuide();

  enterSearchText(text);
  pressButton(question);

  expect(screen.getByText(answer)).toBeOnTheScreen();
});

it('includes glossary terms in the search results', async () => {
  await launchGuide();

  enterSearchText('corridors');

  expect(screen.getByText('1 result')).toBeOnTheScreen();
  expect(screen.getByText('Exclusive area (전용면적)')).toBeOnTheScreen();
});

it('returns to the questions from a search without results', async () => {
  await launchGuide();
  enterSearchText('spaceship');

  pressButton('Show all questions');

  expect(screen.getByText('Is income measured before tax?')).toBeOnTheScreen();
});

it('numbers the steps from the announcement to move-in', async () => {
  await launchGuide();

  pressButton('See the steps');

  const steps = screen.getAllByTestId('process-step');
  expect(steps[0]).toHaveTextContent(/^1Read the announcement/);
  expect(steps[7]).toHaveTextContent(/^8Move in/);
});

it('opens the glossary', async () => {
  await launchGuide();

  pressButton(/Glossary/);

  expect(screen.getByText('Correction (정정공고)')).toBeOnTheScreen();
});

it('opens the dialer with a help line number', async () => {
  Linking.openURL.mockResolvedValueOnce();
  await launchGuide();

  pressButton(/GH help line/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:1588-0466');
});

it('reports a device that has no dialer', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for tel:'));
  await launchGuide();

  pressButton(/GH help line/);

  expect(
    await screen.findByText('This device cannot make calls'),
  ).toBeOnTheScreen();
});
