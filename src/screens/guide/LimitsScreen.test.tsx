import {fireEvent, screen} from '@testing-library/react-native';
import {launchOnboardedApp, navigateTo} from '../../../test/app';
import {launchGuide} from '../../../test/guide';
import {selectOption} from '../../../test/press';

async function launchLimits(supplyType, householdSize = 1) {
  await launchOnboardedApp();
  await navigateTo('Limits', {supplyType});
  for (let size = 1; size < householdSize; size += 1) {
    fireEvent.press(screen.getByLabelText('Increase household size'));
  }
}

function getProgramCard(programId) {
  return screen.getByTestId(`program-${programId}`);
}

it('opens from the guide on happy housing for one person', async () => {
  await launchGuide();

  fireEvent.press(screen.getByText('Income and asset limits'));

  expect(getProgramCard('happy_youth')).toHaveTextContent(
    /457만 6,036원.*120%.*25,100만원.*4,542만원/,
  );
});

it.each([
  ['national', 5, 'national', /652만 8,890원 or less/],
  ['happy', 2, 'happy_newlywed', /With two incomes762만 6,151원/],
  ['happy', 1, 'happy_newlywed', /Choose 2 to 8 people/],
  ['happy', 1, 'happy_student', /CarNot allowed/],
  ['jeonse', 2, 'purchased_newlywed_ii', /CarPart of total assets/],
  ['presale', 1, 'presale_general', /Real estate21,550만원/],
])(
  'shows for %s, %i people, in %s: %s',
  async (supplyType, householdSize, programId, expectedText) => {
    await launchLimits(supplyType, householdSize);

    expect(getProgramCard(programId)).toHaveTextContent(expectedText);
  },
);

it('keeps the household when the supply type changes', async () => {
  await launchLimits('happy', 3);

  selectOption('Permanent rental');

  expect(getProgramCard('permanent_general')).toHaveTextContent(
    /408만 4,215원/,
  );
});

it('raises all three limits for qualifying children', async () => {
  await launchLimits('national', 3);

  selectOption('Two or more');

  expect(getProgramCard('national')).toHaveTextContent(
    /735만 1,586원.*41,300만원.*5,451만원/,
  );
});

it('reduces the child count when the household becomes too small for it', async () => {
  await launchLimits('national', 3);
  selectOption('Two or more');

  fireEvent.press(screen.getByLabelText('Decrease household size'));

  expect(screen.getByRole('radio', {name: 'One'})).toBeChecked();
});

it.each([
  [1, 'Decrease household size'],
  [8, 'Increase household size'],
])('at household size %i, disables "%s"', async (householdSize, label) => {
  await launchLimits('national', householdSize);

  expect(screen.getByLabelText(label)).toBeDisabled();
});

it('shows the effective date and source of a table', async () => {
  await launchLimits('integrated');

  expect(
    screen.getByText('For announcements from Jan 1, 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Ministry of Health and Welfare/)).toBeOnTheScreen();
});

it('says that the announcement prevails', async () => {
  await launchLimits('happy');

  expect(screen.getByText(/Always check the announcement/)).toBeOnTheScreen();
});

it('shows no figures for a supply type without standard limits', async () => {
  await launchLimits('long_term_jeonse');

  expect(
    screen.getByText('This type has no standard limits'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/만원/)).toBeNull();
});
