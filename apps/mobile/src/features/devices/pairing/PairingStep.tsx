import { formatDeviceId, PAIRING_TIMEOUT_MS } from '@trail-camera/contract/devices';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen, spacing, Text } from '../../../ui';
import { CountdownRing } from './CountdownRing';
import { useCurrentTime } from './useCurrentTime';
import type { PairingProgress } from './usePairing';

const TICK_MS = 100;

type PairingStepProps = {
  header: ReactNode;
  progress: PairingProgress;
  isRetrying: boolean;
  onRetry: () => unknown;
  onEdit: () => void;
};

export function PairingStep({ header, progress, isRetrying, onRetry, onEdit }: PairingStepProps): ReactNode {
  const { t } = useTranslation(['devices', 'common']);
  const elapsedMs = Math.max(0, useCurrentTime(TICK_MS) - progress.startedAtMs);
  const deviceId = (
    <Text variant="label" color="textMuted">
      {formatDeviceId(progress.deviceId)}
    </Text>
  );

  // The phone's own deadline ends the wait if the connection is lost. Polling goes on and can still succeed.
  if (progress.state === 'timedOut' || elapsedMs >= PAIRING_TIMEOUT_MS) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label={t('common:retry')} isBusy={isRetrying} onPress={onRetry} />
            <Button variant="secondary" label={t('pairing.edit')} onPress={onEdit} />
          </>
        }
      >
        <EmptyState
          icon={RadioTower}
          tone="warning"
          title={t('pairing.timeoutTitle')}
          message={t('pairing.timeoutMessage')}
        >
          {deviceId}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} contentStyle={styles.content}>
      <CountdownRing
        elapsedRatio={elapsedMs / PAIRING_TIMEOUT_MS}
        label={t('pairing.remainingTime', { count: Math.ceil((PAIRING_TIMEOUT_MS - elapsedMs) / 1000) })}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="smallTitle" align="center">
          {t('pairing.pendingTitle')}
        </Text>
        <Text color="textMuted" align="center">
          {t('pairing.pendingMessage')}
        </Text>
      </View>
      {deviceId}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingBottom: 3 * spacing.xxl },
  texts: { maxWidth: 320, gap: spacing.sm, marginTop: spacing.sm },
});
