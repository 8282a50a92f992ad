import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text, useTheme } from '../../../ui';

const SIZE = 148;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

type CountdownRingProps = {
  /** From 0 to 1. */
  elapsedRatio: number;
  label: string;
};

export function CountdownRing({ elapsedRatio, label }: CountdownRingProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.accentSoft} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[elapsedRatio * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="largeTitle" isTabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
