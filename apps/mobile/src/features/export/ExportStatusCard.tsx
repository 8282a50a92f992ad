import type { ExportStatus } from '@trail-camera/contract/exports';
import { BYTES_PER_MEGABYTE } from '@trail-camera/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Card, Notice, spacing, Text, useTheme } from '../../ui';

const MEGABYTES_PER_GIGABYTE = 1024;

function ReadyCard({ status }: { status: Extract<ExportStatus, { state: 'ready' }> }): ReactNode {
  const { t } = useTranslation('export');
  const { colors } = useTheme();
  const { formatNumber, formatShortDate, formatTime } = useFormat();
  const { pictureCount, requestedAt, expiresAt } = status;
  const sizeMb = Math.ceil(status.sizeBytes / BYTES_PER_MEGABYTE);
  const size =
    sizeMb < MEGABYTES_PER_GIGABYTE
      ? `${sizeMb}\u00a0MB`
      : `${formatNumber(sizeMb / MEGABYTES_PER_GIGABYTE)}\u00a0GB`;
  return (
    <Card style={[styles.card, { backgroundColor: colors.accentSoft }]}>
      <Text role="status" aria-live="polite" variant="label" weight="semibold" color="accent">
        {t('readyTitle')}
      </Text>
      <Text variant="smallTitle">
        {t('pictureCount', { count: pictureCount, formattedCount: formatNumber(pictureCount) })} · {size}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('validity', {
          created: `${formatShortDate(requestedAt)}, ${formatTime(requestedAt)}`,
          expiry: formatShortDate(expiresAt),
        })}
      </Text>
    </Card>
  );
}

/** Renders nothing while there is no export. */
export function ExportStatusCard({ status }: { status: ExportStatus }): ReactNode {
  const { t } = useTranslation('export');
  switch (status.state) {
    case 'none':
      return null;
    case 'preparing':
      return <Notice isBusy title={t('preparingTitle')} message={t('preparingMessage')} />;
    case 'failed':
      return <Notice tone="danger" title={t('failedTitle')} message={t('failedMessage')} />;
    case 'ready':
      return <ReadyCard status={status} />;
  }
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
