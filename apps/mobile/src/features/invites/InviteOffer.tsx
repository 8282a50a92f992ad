import type { InvitePreview } from '@trail-camera/contract/invites';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { IconBadge, List, ListRow, radius, Section, Skeleton, spacing, Text } from '../../ui';
import { ROLE_ICONS } from '../locations/roleIcons';

export function InviteOffer({ preview }: { preview: InvitePreview }): ReactNode {
  const { t } = useTranslation('invites');
  const { formatDate } = useFormat();

  return (
    <>
      <View style={styles.heading}>
        <IconBadge icon={MapPin} size={76} />
        <Text color="textMuted" align="center" style={styles.inviter}>
          {t('accept.invitedBy', { name: preview.inviterName })}
        </Text>
        <Text role="heading" variant="largeTitle" align="center">
          {preview.locationName}
        </Text>
      </View>
      <Section
        title={t(`accept.role.${preview.role}`)}
        footnote={t('open.validUntil', { date: formatDate(preview.expiresAt) })}
      >
        <List>
          <ListRow icon={ROLE_ICONS.viewer} title={t('accept.seePictures')} />
          <ListRow icon={Bell} title={t('accept.getAlerts')} />
          {preview.role === 'manager' && <ListRow icon={ROLE_ICONS.manager} title={t('accept.manage')} />}
        </List>
      </Section>
    </>
  );
}

export function InviteOfferSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <Skeleton width={76} height={76} borderRadius={radius.pill} />
        <Skeleton width="60%" height={56} style={styles.inviter} />
      </View>
      <Skeleton height={120} borderRadius={radius.card} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, maxHeight: 300, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  inviter: { marginTop: spacing.md },
});
