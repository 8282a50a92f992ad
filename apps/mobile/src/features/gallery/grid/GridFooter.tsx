import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../offline/useIsOnline';
import type { PictureList } from '../../../offline/usePictureList';
import { Button, spacing, Spinner, Text } from '../../../ui';

/** Says why the list ends, unless it holds every picture. */
export function GridFooter({ list }: { list: PictureList }): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const isOnline = useIsOnline();

  if (!list.hasMore) {
    return <View style={styles.end} />;
  }
  const isLoading = isOnline && (list.isLoadingMore || !list.hasLoadFailed);
  return (
    <View style={styles.footer}>
      {isLoading ? (
        <Spinner />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t(isOnline ? 'footer.failed' : 'footer.offline')}
        </Text>
      )}
      {isOnline && !isLoading && <Button label={t('common:retry')} variant="plain" onPress={list.refresh} />}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { height: spacing.lg },
  footer: { alignItems: 'center', padding: spacing.xl },
});
