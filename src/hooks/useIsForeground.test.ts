import {renderHook} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {AppState} from 'react-native';
import {setAppState} from '../../test/device';
import {useIsForeground} from './useIsForeground';

it.each([
  ['inactive', true],
  ['background', false],
])('in the state %s returns %s', async (appState, expected) => {
  const {result} = renderHook(useIsForeground);

  await setAppState(appState);

  expect(result.current).toBe(expected);
});

it('detects an activation between the first render and its effects', () => {
  AppState.currentState = 'background';

  const {result} = renderHook(() => {
    useLayoutEffect(() => {
      AppState.currentState = 'active';
    }, []);
    return useIsForeground();
  });

  expect(result.current).toBe(true);
});
