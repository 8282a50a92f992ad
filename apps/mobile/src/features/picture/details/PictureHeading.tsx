import type { Picture } from '@trail-camera/contract/pictures';
import { getSpeciesName } from '@trail-camera/contract/species';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { spacing, Text } from '../../../ui';
import { usePictureTitle } from '../../species/pictureTitle';
import { CorrectionButton } from '../correction/CorrectionButton';

const MAX_LARGE_TITLE_LENGTH = 13;

function listOverruledCodes({ detections }: Picture): string[] {
  const codes = detections.flatMap(({ speciesCode, modelSpeciesCode }) =>
    modelSpeciesCode && modelSpeciesCode !== speciesCode ? [modelSpeciesCode] : [],
  );
  return [...new Set(codes)];
}

export function PictureHeading({
  picture,
  canCorrect,
}: {
  picture: Picture;
  canCorrect: boolean;
}): ReactNode {
  const { t } = useTranslation('picture');
  const language = useLanguage();
  const { formatDateTime } = useFormat();
  const title = usePictureTitle(picture);
  const captions = [
    formatDateTime(picture.effectiveCapturedAt),
    picture.isNight && t('infrared'),
    picture.source === 'import' && t('imported'),
  ];
  const overruledNames = listOverruledCodes(picture).map((code) => getSpeciesName(code, language));

  return (
    <View>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'smallTitle' : 'title'}
          style={styles.title}
        >
          {title}
        </Text>
        {canCorrect && <CorrectionButton picture={picture} />}
      </View>
      <Text variant="label" weight="regular" color="textMuted">
        {captions.filter(Boolean).join(' · ')}
      </Text>
      {picture.detections.some((detection) => detection.isCorrected) && (
        <Text variant="caption" color="accent" style={styles.correction}>
          {overruledNames.length > 0
            ? t('correctedFrom', { names: overruledNames.join(', ') })
            : t('corrected')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  correction: { marginTop: spacing.xs },
});
