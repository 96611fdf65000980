import {fireEvent, screen} from '@testing-library/react-native';
import {server} from '../../../test/device';
import {
  launchPrices,
  selectMonth,
  serveTransactions,
} from '../../../test/prices';

const TRANSACTIONS = [
  {dealDate: '2027-01-09', amountKrw: 300_000_000, areaM2: 50},
  {dealDate: '2027-01-04', amountKrw: 400_000_000, areaM2: 80},
  {dealDate: '2026-10-20', amountKrw: 240_000_000, areaM2: 50},
];

async function openComplex(transactions, unavailableMonths = []) {
  serveTransactions(transactions, unavailableMonths);
  await launchPrices();
  fireEvent.press(await screen.findByText('정자동'));
  await screen.findByRole('heading', {name: 'Transactions'});
}

it('shows the median per m² of the selected month', async () => {
  await openComplex(TRANSACTIONS);

  expect(screen.getByText('550만원')).toBeOnTheScreen();
});

it('charts the monthly medians from one request', async () => {
  await openComplex(TRANSACTIONS);

  expect(
    screen.getByRole('img', {name: /: Oct 480만원, Jan 550만원$/}),
  ).toBeOnTheScreen();
  expect(
    server.requestUrls.filter(url => url.pathname === '/prices/history'),
  ).toHaveLength(1);
});

it('lists the history of only the selected neighborhood, by month', async () => {
  await openComplex([{neighborhood: '천천동'}, ...TRANSACTIONS]);

  expect(screen.getByText('Jan 2027 · 2 deals')).toBeOnTheScreen();
  expect(screen.getByText('Oct 2026 · 1 deal')).toBeOnTheScreen();
});

it.each([
  ['Oct 2026', '480만원'],
  ['Nov 2026', 'No deals'],
  ['Feb 2026', 'Not available yet'],
])('shows the median of %s as "%s"', async (month, expected) => {
  await openComplex(TRANSACTIONS, ['2026-02']);

  selectMonth(month);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['Renewal', {isRenewal: true}],
  ['Direct deal', {isDirectDeal: true}],
])('marks a transaction as "%s"', async (label, overrides) => {
  await openComplex([{}, overrides]);

  const [plainRow, markedRow] = screen.getAllByTestId('history-row');
  expect(plainRow).not.toHaveTextContent(label, {exact: false});
  expect(markedRow).toHaveTextContent(label, {exact: false});
});

it('shows the error message when the history fails to load', async () => {
  serveTransactions(TRANSACTIONS);
  await launchPrices();
  const row = await screen.findByText('솔빛 아파트');
  server.failure = 500;

  fireEvent.press(row);

  expect(
    await screen.findByText('Price data unavailable, try later.'),
  ).toBeOnTheScreen();
});
