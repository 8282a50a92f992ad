import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CardSim from 'lucide-react-native/icons/card-sim';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, Icon, type IconComponent, useTheme } from '../../ui';
import { MAX_SIGNAL_BARS, type Metric } from './metrics';

const ICON_SIZE = 18;

function getBatteryIcon(batteryPct: number | null): IconComponent {
  if (!batteryPct) {
    return Battery;
  }
  if (batteryPct <= 33) {
    return BatteryLow;
  }
  return batteryPct <= 66 ? BatteryMedium : BatteryFull;
}

function SignalBars({ filledCount }: { filledCount: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: MAX_SIGNAL_BARS }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: 4 + 2.5 * index, backgroundColor: colors.text },
            index >= filledCount && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
}

type MetricIconProps = {
  metric: Metric;
  value: number | null;
  color: ColorName;
};

export function MetricIcon({ metric, value, color }: MetricIconProps): ReactNode {
  if (metric === 'signal') {
    return <SignalBars filledCount={value ?? 0} />;
  }
  return <Icon icon={metric === 'card' ? CardSim : getBatteryIcon(value)} size={ICON_SIZE} color={color} />;
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 2.5, borderRadius: 1 },
  emptyBar: { opacity: 0.2 },
});
