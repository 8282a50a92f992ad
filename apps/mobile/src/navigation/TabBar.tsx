import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Cctv from 'lucide-react-native/icons/cctv';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent, radius, spacing, Text, Touchable, useTheme } from '../ui';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Gallery: Images,
  Activity: ChartNoAxesColumn,
  Map: MapIcon,
  Cameras: Cctv,
  Account: CircleUser,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const selectTab = (): void => {
          // Lists scroll to their top on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, { backgroundColor: isSelected ? colors.accentSoft : colors.surface }]}
            >
              <Icon icon={TAB_ICONS[name]} size={22} color={color} />
            </View>
            <Text
              variant="small"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
