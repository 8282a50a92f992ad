import type { Picture } from '@trail-camera/contract/pictures';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, radius, spacing, Spinner, Text, useTheme } from '../../../ui';
import type { ViewerImage } from './useViewerImage';

/** Says that the viewer shows the HD file, or why it does not show the expected file. */
export function ImageStatus({ picture, image }: { picture: Picture; image: ViewerImage }): ReactNode {
  const { t } = useTranslation('picture');
  const { colors } = useTheme();
  const isLoading = image.uri === null;

  if (image.hasFailed) {
    return (
      <Chip
        isSelected={!image.isHd}
        icon={RotateCw}
        label={t(image.isHd ? 'viewer.hdFailed' : 'viewer.failed')}
        onPress={image.retry}
      />
    );
  }
  if (!image.isHd && !isLoading) {
    return null;
  }
  const hdText = t(isLoading ? 'viewer.loadingHd' : 'viewer.hd');
  const previewText = t(picture.files.preview ? 'viewer.loading' : 'viewer.preparing');
  return (
    <View role="status" style={[styles.badge, { backgroundColor: colors.scrim }]}>
      {isLoading && <Spinner color="onPicture" />}
      <Text variant="small" weight="semibold" color="onPicture">
        {image.isHd ? hdText : previewText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
