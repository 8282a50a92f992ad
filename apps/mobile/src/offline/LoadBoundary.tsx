import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState, spacing } from '../ui';
import type { LoadState } from './loadState';

type LoadBoundaryProps = {
  state: LoadState;
  /** In the shape of `children`. A screen reader announces it as one progress indicator. */
  skeleton: ReactNode;
  /** For a part of a screen. */
  isCompact?: boolean;
  children: ReactNode;
};

/** Renders `skeleton` while loading, the error with a retry after a failure, and otherwise `children`. */
export function LoadBoundary({ state, skeleton, isCompact = false, children }: LoadBoundaryProps): ReactNode {
  const { t } = useTranslation();

  if (state.error) {
    return <ErrorState error={state.error} onRetry={state.refresh} isCompact={isCompact} />;
  }
  if (state.isLoading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        style={[styles.skeleton, !isCompact && styles.filling]}
      >
        {skeleton}
      </View>
    );
  }
  return children;
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg }, filling: { flexGrow: 1 } });
