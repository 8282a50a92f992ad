import { simTypeSchema } from '@trail-camera/contract/cameras';
import { deviceIdSchema, formatDeviceId } from '@trail-camera/contract/devices';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FormTextField, Notice, SegmentedControl, Text, triggerHaptic } from '../../../ui';
import { QrScannerView } from '../../devices/QrScannerView';
import type { AddCameraValues } from './addCameraSchema';

/** The device id, scanned or typed, and the SIM type. */
export function DeviceFields({ control }: { control: Control<AddCameraValues> }): ReactNode {
  const { t } = useTranslation('devices');
  const { field: deviceId } = useController({ control, name: 'deviceId' });
  const { field: simType } = useController({ control, name: 'simType' });
  const [scanState, setScanState] = useState<'closed' | 'open' | 'wrongCode'>('closed');

  function handleScan(text: string): void {
    const { data: scannedId } = deviceIdSchema.safeParse(text);
    setScanState(scannedId ? 'closed' : 'wrongCode');
    if (scannedId) {
      triggerHaptic();
      deviceId.onChange(formatDeviceId(scannedId));
    }
  }

  function getDeviceIdError(errorType: string): string {
    const isRefusal = errorType === 'device_unknown' || errorType === 'device_taken';
    return t(`pairing.errors.${isRefusal ? errorType : 'invalid'}`);
  }

  return (
    <>
      {scanState === 'closed' ? (
        <Button
          variant="secondary"
          icon={ScanLine}
          label={t('pairing.scan')}
          onPress={() => setScanState('open')}
        />
      ) : (
        <QrScannerView aspectRatio={4 / 3} onScan={handleScan} />
      )}
      {scanState === 'wrongCode' && <Notice tone="warning" title={t('pairing.wrongCode')} />}
      <FormTextField
        control={control}
        name="deviceId"
        label={t('pairing.deviceId')}
        hint={t('pairing.deviceIdHint')}
        errorText={getDeviceIdError}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onFocus={() => setScanState('closed')}
      />
      <View style={styles.field}>
        <Text variant="label">{t('sim.label')}</Text>
        <SegmentedControl
          label={t('sim.label')}
          options={simTypeSchema.options.map((value) => ({ value, label: t(`sim.${value}`) }))}
          value={simType.value}
          onChange={simType.onChange}
        />
        {simType.value === 'other' && (
          <Text variant="caption" color="textMuted">
            {t('sim.otherHint')}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
