import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColors} from './useColors';

/** Returns a list's `refreshControl`, which spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    return onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
