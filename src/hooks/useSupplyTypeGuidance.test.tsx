import {renderHook} from '@testing-library/react-native';
import {AdaptersWrapper} from '../../test/AdaptersWrapper';
import {adapters} from '../../test/device';
import {useSupplyTypeGuidance} from './useSupplyTypeGuidance';

function renderGuidance(supplyType) {
  return renderHook(() => useSupplyTypeGuidance(supplyType), {
    wrapper: AdaptersWrapper,
  }).result.current;
}

it.each([
  ['ko-KR', '청년', '총자산 25,100만원'],
  ['en-US', 'Youth', 'Total assets up to 25,100만원'],
])('lists requirements by category in %s', (deviceLocale, category, text) => {
  adapters.deviceLocale = deviceLocale;

  expect(renderGuidance('happy').eligibilityItems).toContainEqual(
    expect.objectContaining({category, text: expect.stringContaining(text)}),
  );
});

it('numbers the requirements across categories', () => {
  const {eligibilityItems} = renderGuidance('national');

  expect(eligibilityItems.map(item => item.order)).toEqual([0, 1, 2, 3, 4]);
});

it.each([
  ['Resident register (주민등록표 등본)', false],
  ['Pregnancy certificate (임신진단서)', true],
])('lists %s with isConditional %s', (name, isConditional) => {
  expect(renderGuidance('national').requiredDocuments).toContainEqual(
    expect.objectContaining({name, isConditional}),
  );
});

it.each(['long_term_jeonse', 'commercial', 'other'])(
  'has no guidance for %s',
  supplyType => {
    expect(renderGuidance(supplyType)).toEqual({
      eligibilityItems: [],
      requiredDocuments: [],
    });
  },
);
