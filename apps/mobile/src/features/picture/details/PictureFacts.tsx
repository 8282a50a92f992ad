import type { Coordinates } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import { findNearestSunEvent, getMoon } from '@trail-camera/contract/sunAndMoon';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Icon, type IconComponent, radius, spacing, Text, useTheme } from '../../../ui';

function Fact({ icon, value, label }: { icon: IconComponent; value: string; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.fact, { backgroundColor: colors.surface }]}
    >
      <Icon icon={icon} size={16} color="textMuted" />
      <Text variant="headline" maxFontSizeMultiplier={1.4} style={styles.value}>
        {value}
      </Text>
      <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

type PictureFactsProps = {
  picture: Picture;
  /** Undefined until the picture's location is loaded. */
  coordinates: Coordinates | undefined;
};

/** The conditions at the time of capture. */
export function PictureFacts({ picture, coordinates }: PictureFactsProps): ReactNode {
  const { t } = useTranslation('picture');
  const { formatNumber, formatPercent, formatTime } = useFormat();
  const time = new Date(picture.effectiveCapturedAt);
  const moon = getMoon(time);
  const sunEvent = coordinates && findNearestSunEvent(time, coordinates);

  return (
    <View style={styles.row}>
      {picture.temperatureC !== null && (
        <Fact
          icon={Thermometer}
          value={`${formatNumber(picture.temperatureC).replace('-', '−')}\u00a0°C`}
          label={t('facts.temperature')}
        />
      )}
      <Fact
        icon={Moon}
        value={formatPercent(moon.illuminatedFraction * 100)}
        label={t(`facts.moon.${moon.phase}`)}
      />
      {sunEvent && (
        <Fact
          icon={sunEvent.type === 'sunrise' ? Sunrise : Sunset}
          value={formatTime(sunEvent.time)}
          label={t(`facts.${sunEvent.type}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fact: { flex: 1, padding: spacing.md, borderRadius: radius.card },
  value: { marginTop: 6 },
});
