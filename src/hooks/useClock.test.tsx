import {act, renderHook} from '@testing-library/react-native';
import {AdaptersContext} from '../adapters/AdaptersContext';
import {useToday} from './useClock';

const adapters = {getCurrentTime: () => Date.now()};

function Wrapper({children}) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

describe('useToday', () => {
  it('changes the date at midnight in Korea', () => {
    jest.useFakeTimers({now: Date.parse('2027-01-13T23:59:59+09:00')});
    const {result} = renderHook(useToday, {wrapper: Wrapper});
    expect(result.current).toBe('2027-01-13');

    act(() => jest.advanceTimersByTime(1000));

    expect(result.current).toBe('2027-01-14');
  });
});
