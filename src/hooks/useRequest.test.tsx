import {act, renderHook, waitFor} from '@testing-library/react-native';
import {AdaptersWrapper} from '../../test/AdaptersWrapper';
import {useRequest} from './useRequest';

it('ignores a response that arrives after that of a newer query', async () => {
  let resolveOldQuery;
  const {result, rerender} = renderHook(useRequest, {
    wrapper: AdaptersWrapper,
    initialProps: () => new Promise(resolve => (resolveOldQuery = resolve)),
  });
  rerender(async () => 'new');
  await waitFor(() => expect(result.current.response).not.toBeNull());

  await act(async () => resolveOldQuery('old'));

  expect(result.current.response.data).toBe('new');
});
