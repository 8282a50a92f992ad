import type { Picture } from '@trail-camera/contract/pictures';
import Layers from 'lucide-react-native/icons/layers';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { darkTheme, Icon, radius, spacing, Text, type IconComponent } from '../../../ui';

/** Larger text would cover the animal; the tile's accessibility label has the same content. */
const MAX_FONT_SCALE = 1.3;

const ICON_BY_ANALYSIS_STATE = { queued: ScanSearch, failed: TriangleAlert, done: undefined };

type BadgeProps = { text: string; icon?: IconComponent; isHighlighted?: boolean };

function Badge({ text, icon, isHighlighted = false }: BadgeProps): ReactNode {
  const color = isHighlighted ? 'onAccent' : 'onPicture';
  return (
    <View style={[styles.badge, isHighlighted && styles.highlightedBadge]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text
        variant="small"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.shrinking}
      >
        {text}
      </Text>
    </View>
  );
}

type Props = {
  picture: Picture;
  title: string;
  locationName?: string;
  sequenceLength: number;
  isNew: boolean;
};

export function TileLabels({ picture, title, locationName, sequenceLength, isNew }: Props): ReactNode {
  const { t } = useTranslation('gallery');
  const { formatTime } = useFormat();
  const stateIcon =
    picture.detections.length === 0 ? ICON_BY_ANALYSIS_STATE[picture.analysisState] : undefined;

  return (
    <>
      <View style={styles.top}>
        <Badge text={title} icon={stateIcon} />
        {isNew && <Badge isHighlighted text={t('tile.new')} />}
      </View>
      <View style={styles.bottom}>
        {sequenceLength > 1 && (
          <View style={styles.sequence}>
            <Badge icon={Layers} text={String(sequenceLength)} />
          </View>
        )}
        <View style={styles.caption}>
          {picture.share && <Icon icon={Users} size={13} color="onPicture" />}
          <Text
            variant="small"
            weight="medium"
            color="onPicture"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.location}
          >
            {locationName}
          </Text>
          <Text variant="small" weight="semibold" color="onPicture" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatTime(picture.effectiveCapturedAt)}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The right inset leaves room for the star.
  top: {
    position: 'absolute',
    top: 7,
    left: 7,
    right: 34,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  bottom: { position: 'absolute', bottom: 7, left: 9, right: 9, gap: spacing.xs },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: darkTheme.colors.scrim,
  },
  highlightedBadge: { backgroundColor: darkTheme.colors.accent },
  shrinking: { flexShrink: 1 },
  sequence: { alignSelf: 'flex-end', marginRight: -2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  location: { flex: 1 },
});
