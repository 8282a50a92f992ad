import type { Coordinates } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapMarker } from '../../platform/mapView';
import { useTheme } from '../../ui';

function PositionPin(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={36} height={46}>
      <Path
        d="M18 44C8 32 2 26 2 18a16 16 0 0 1 32 0c0 8-6 14-16 26Z"
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={18} cy={18} r={5.5} fill={colors.onAccent} />
    </Svg>
  );
}

export function createPositionMarker(coordinates: Coordinates, label: string): MapMarker {
  return { id: 'position', coordinates, label, anchor: 'bottom', content: <PositionPin /> };
}
