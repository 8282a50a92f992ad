import { type CreatedInvite, INVITE_VALIDITY_DAYS } from '@trail-camera/contract/invites';
import Check from 'lucide-react-native/icons/check';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { useFormat } from '../../i18n/useFormat';
import { IconBadge, lightTheme, radius, spacing, Text, useTheme } from '../../ui';

const QUIET_ZONE_SIZE = 20;
const SHORT_WINDOW_HEIGHT = 720;

type InviteQrCodeProps = {
  invite: CreatedInvite | undefined;
  isClosed: boolean;
};

/** Without an `invite`, an empty frame keeps the code's space. */
export function InviteQrCode({ invite, isClosed }: InviteQrCodeProps): ReactNode {
  const { t } = useTranslation('invites');
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const size = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 204 : 252;

  if (!invite) {
    return (
      <View style={styles.container}>
        <View
          style={[styles.frame, styles.emptyFrame, { width: size, height: size, borderColor: colors.border }]}
        >
          <IconBadge icon={isClosed ? Check : QrCodeIcon} size={76} />
        </View>
        <Text role="status" variant="label" weight="regular" color="textMuted" align="center">
          {isClosed ? t('create.closed') : t('create.placeholder', { dayCount: INVITE_VALIDITY_DAYS })}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {/* Scanners need dark modules on a light ground, also in the dark theme. */}
      <View
        accessible
        role="img"
        aria-label={t('create.qrCode')}
        style={[styles.frame, { width: size, height: size, backgroundColor: lightTheme.colors.surface }]}
      >
        <QrCode value={invite.url} size={size - 2 * QUIET_ZONE_SIZE} color={lightTheme.colors.text} />
      </View>
      <Text role="status" variant="label" weight="regular" color="textMuted" align="center">
        {t('create.validity', { date: formatDate(invite.expiresAt) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sheet },
  emptyFrame: { borderWidth: 2, borderStyle: 'dashed' },
});
