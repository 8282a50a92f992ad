import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadBoundary } from '../../offline/LoadBoundary';
import type { LoadState } from '../../offline/loadState';
import { EmptyState, Header, radius, Screen, Skeleton, spacing } from '../../ui';

function PictureSkeleton(): ReactNode {
  return (
    <View>
      <Skeleton borderRadius={0} style={styles.image} />
      <View style={styles.details}>
        <Skeleton width={64} height={48} />
        <Skeleton width="55%" height={32} />
        <Skeleton width="40%" height={16} />
        <Skeleton height={84} borderRadius={radius.card} />
        <Skeleton height={52} borderRadius={radius.card} />
      </View>
    </View>
  );
}

/** Takes the screen while the picture is loading, cannot be loaded, or no longer exists. */
export function PicturePlaceholder(loadState: LoadState): ReactNode {
  const { t } = useTranslation(['picture', 'common']);
  const navigation = useNavigation();

  return (
    <Screen header={<Header title="" />} isScrollable={!loadState.isLoading}>
      <LoadBoundary state={loadState} skeleton={<PictureSkeleton />}>
        <EmptyState
          icon={ImageOff}
          title={t('deleted.title')}
          message={t('deleted.message')}
          action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
        />
      </LoadBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3 },
  details: { gap: spacing.md, padding: spacing.lg },
});
