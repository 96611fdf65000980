import {screen} from '@testing-library/react-native';
import {launchOnboardedApp} from './app';
import {server} from './device';

export async function launchList(announcements, prefs = {}) {
  server.saveAnnouncements(announcements);
  await launchOnboardedApp(prefs);
  await screen.findAllByTestId('announcement-card');
}

export function expectCardTitles(titles) {
  const cards = screen.queryAllByTestId('announcement-card');
  expect(cards.length).toBe(titles.length);
  titles.forEach((title, index) =>
    expect(cards[index]).toHaveTextContent(title, {exact: false}),
  );
}
