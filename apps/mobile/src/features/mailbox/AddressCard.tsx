import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, copyText, spacing, Text } from '../../ui';

type AddressCardProps = {
  address: string;
  buttonVariant?: 'primary' | 'secondary';
};

export function AddressCard({ address, buttonVariant }: AddressCardProps): ReactNode {
  const { t } = useTranslation('mailbox');
  return (
    <Card>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {t('address')}
        </Text>
        <Text selectable weight="semibold">
          {address}
        </Text>
      </View>
      <Button
        icon={Copy}
        label={t('copyAddress')}
        variant={buttonVariant}
        onPress={() => copyText(address)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
