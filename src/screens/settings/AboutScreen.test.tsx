import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {openSettings} from '../../../test/alerts';
import {launchOnboardedApp} from '../../../test/app';
import {server} from '../../../test/device';
import {pressButton, pressControl} from '../../../test/press';

const LOAD_FAILURE_NOTICE = /Could not load the status/;

function reportSource(source) {
  server.handleGet('/health', () => ({
    database: 'ok',
    sources: [
      {
        name: 'lh',
        state: 'ok',
        lastSuccessAt: '2027-01-13T02:57:00Z',
        ...source,
      },
    ],
    pushPlatforms: [],
  }));
}

async function openAbout() {
  await launchOnboardedApp();
  await openSettings();
  pressButton('Disclaimer and data sources');
}

it.each([
  ['ok', '2027-01-13T02:57:00Z', 'Up to date', 'Last checked 11:57'],
  ['failing', '2027-01-11T23:10:00Z', 'Delayed', 'Last checked Jan 12 08:10'],
  ['not_configured', null, 'Not collected', 'Not checked yet'],
])(
  'shows the state %s with the last success in Korean time',
  async (state, lastSuccessAt, expectedBadge, expectedTime) => {
    reportSource({state, lastSuccessAt});

    await openAbout();

    const row = await screen.findByRole('link', {
      name: new RegExp(expectedBadge),
    });
    expect(row).toHaveTextContent(
      `LH Cheongyak Plus${expectedBadge}${expectedTime}`,
      {exact: false},
    );
  },
);

it('lists a feed that the operator added', async () => {
  reportSource({name: 'news:주거신문'});

  await openAbout();

  expect(await screen.findByText('주거신문')).toBeOnTheScreen();
});

it('shows the disclaimer and credits the sources while the server is unreachable', async () => {
  server.failure = 503;

  await openAbout();

  await screen.findByText(LOAD_FAILURE_NOTICE);
  expect(screen.getByText('This is not an official app')).toBeOnTheScreen();
  expect(screen.getByText(/^Source: Ministry of Land/)).toBeOnTheScreen();
});

it('loads the states on retry', async () => {
  await openAbout();
  const notice = await screen.findByText(LOAD_FAILURE_NOTICE);
  reportSource({state: 'ok'});

  fireEvent.press(notice);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('opens the official site of a source', async () => {
  Linking.openURL.mockResolvedValueOnce(true);
  await openAbout();

  pressControl('link', /LH Cheongyak Plus/);

  expect(Linking.openURL).toHaveBeenCalledWith('https://apply.lh.or.kr');
});
