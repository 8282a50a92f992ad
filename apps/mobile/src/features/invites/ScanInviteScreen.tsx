import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { Button, FormTextField, Header, Screen, showToast, Text, triggerHaptic } from '../../ui';
import { QrScannerView } from '../devices/QrScannerView';
import { parseInviteToken } from './parseInviteToken';

const linkFormSchema = z.object({ token: z.string().transform(parseInviteToken).pipe(z.string()) });

export function ScanInviteScreen({ navigation }: ScreenProps<'ScanInvite'>): ReactNode {
  const { t } = useTranslation('invites');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { token: '' },
  });
  const submitLink = handleSubmit(({ token }) => navigation.replace('AcceptInvite', { token }));

  function handleScan(text: string): void {
    const token = parseInviteToken(text);
    if (token) {
      triggerHaptic();
      navigation.replace('AcceptInvite', { token });
    } else {
      showToast(t('scan.notAnInvite'), 'error');
    }
  }

  return (
    <Screen
      header={<Header title={t('scan.title')} />}
      footer={<Button label={t('scan.submit')} onPress={submitLink} />}
    >
      <Text color="textMuted">{t('scan.hint')}</Text>
      <QrScannerView onScan={handleScan} aspectRatio={1.1} />
      <FormTextField
        control={control}
        name="token"
        label={t('scan.link')}
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitLink()}
        errorText={t('scan.linkInvalid')}
      />
    </Screen>
  );
}
