import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../platform/services';
import { Card, darkTheme, EmptyState, radius } from '../../ui';
import { useCameraPermission } from './useCameraPermission';

const REPEAT_DELAY_MS = 2000;
const CORNER_MARKS_PATH =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

type QrScannerViewProps = {
  /** Called once when a code comes into view. */
  onScan: (text: string) => void;
  /** Width by height. */
  aspectRatio?: number;
};

/** The viewfinder with its frame, or the way to the system's settings if the permission was refused. */
export function QrScannerView({ onScan, aspectRatio = 1 }: QrScannerViewProps): ReactNode {
  const { t } = useTranslation(['devices', 'common']);
  const { qrScanner, systemSettings } = useServices();
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const lastScanRef = useRef({ text: '', timeMs: 0 });

  function handleScan(text: string): void {
    const lastScan = lastScanRef.current;
    lastScanRef.current = { text, timeMs: Date.now() };
    if (text !== lastScan.text || Date.now() - lastScan.timeMs > REPEAT_DELAY_MS) {
      onScan(text);
    }
  }

  if (isGranted === false) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={CameraOff}
          title={t('scanner.refusedTitle')}
          message={t('scanner.refusedMessage')}
          action={{ label: t('common:openSettings'), onPress: systemSettings.openAppSettings }}
        />
      </Card>
    );
  }

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {/* Only one camera view may be active, and screens below the top one stay mounted. */}
      {isGranted && isFocused && <qrScanner.Viewfinder onScan={handleScan} />}
      <View aria-hidden style={styles.marks}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={darkTheme.colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: darkTheme.colors.surface,
  },
  marks: { height: '72%', aspectRatio: 1 },
});
