import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './theme';

/** Returns the `refreshControl` of a scroll view. Its indicator shows until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => PromiseLike<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    const stopRefreshing = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh?.().then(stopRefreshing, stopRefreshing);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.textMuted}
        // Android ignores `tintColor`, and would draw a white disc in the dark theme.
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    )
  );
}
