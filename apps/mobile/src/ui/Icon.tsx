import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, useTheme } from './theme';

export type IconComponent = LucideIcon;

type IconProps = {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
};

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={1.8} />
    </View>
  );
}

type IconBadgeProps = {
  icon: IconComponent;
  size?: number;
  tone?: 'accent' | 'warning' | 'danger';
};

/** An icon in a tinted circle. */
export function IconBadge({ icon, size = 48, tone = 'accent' }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon icon={icon} size={Math.round(size * 0.45)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
