import { getSpeciesName } from '@trail-camera/contract/species';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { PictureImage } from '../../offline/media/PictureImage';
import type { QueuedMutation } from '../../offline/queue/queuedMutation';
import { useLocationName } from '../../offline/useLocations';
import { useCachedPicture } from '../../offline/usePicture';
import { Button, Icon, radius, spacing, Text, useTheme } from '../../ui';

type Props = { mutation: QueuedMutation; onRetry: () => unknown; onDiscard: () => unknown };

export function PendingChangeRow({ mutation, onRetry, onDiscard }: Props): ReactNode {
  const { t } = useTranslation(['pendingChanges', 'errors', 'common']);
  const { colors } = useTheme();
  const language = useLanguage();
  const { formatDateTime } = useFormat();
  const picture = useCachedPicture(mutation.pictureId);
  const locationName = useLocationName(picture?.locationId);
  const { refusalCode } = mutation;

  function getTitle(): string {
    if (mutation.type === 'correction') {
      return t('correction', { species: getSpeciesName(mutation.correction.speciesCode, language) });
    }
    return t(mutation.isFavourite ? 'favouriteAdded' : 'favouriteRemoved');
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {picture ? (
          <PictureImage picture={picture} variant="thumbnail" style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, styles.placeholder, { backgroundColor: colors.surfaceRaised }]}>
            <Icon icon={ImageOff} color="textMuted" />
          </View>
        )}
        <View accessible style={styles.fill}>
          <Text weight="medium">{getTitle()}</Text>
          <Text variant="caption" color="textMuted">
            {picture
              ? [locationName, formatDateTime(picture.effectiveCapturedAt)].filter(Boolean).join(' · ')
              : t('pictureUnavailable')}
          </Text>
        </View>
        {!refusalCode && <Icon icon={Clock} size={18} color="textMuted" />}
      </View>
      {refusalCode && (
        <>
          <View style={styles.reason}>
            <Icon icon={TriangleAlert} size={16} color="warning" />
            <Text variant="caption" color="warning" style={styles.fill}>
              {t(`errors:${refusalCode}`)}
            </Text>
          </View>
          <View style={styles.actions}>
            <Button label={t('discard')} variant="secondary" onPress={onDiscard} style={styles.action} />
            <Button label={t('common:retry')} variant="secondary" onPress={onRetry} style={styles.action} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 72, height: 54, borderRadius: radius.tile },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
