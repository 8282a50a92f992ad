import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@trail-camera/contract/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTimezoneCity } from '../../i18n/timezoneCity';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/useSession';
import {
  Avatar,
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  List,
  ListRow,
  Screen,
  Section,
  showToast,
  spacing,
  useUnsavedChangesGuard,
} from '../../ui';
import { VerificationNotice } from './VerificationNotice';
import { useUpdateAccountMutation } from './accountApi';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const language = useLanguage();
  const { user } = useSession();
  const [updateAccount, { isLoading, error }] = useUpdateAccountMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const submit = handleSubmit(async (profile) => {
    if ((await updateAccount(profile)).data) {
      showToast(t('common:saved'));
      allowLeaving();
      navigation.goBack();
    }
  });

  if (!user) {
    return null;
  }
  return (
    <Screen
      header={<Header title={t('profile.title')} />}
      footer={<Button label={t('common:save')} isBusy={isLoading} onPress={submit} />}
    >
      <View style={styles.avatar}>
        <Avatar name={user.displayName} size={88} />
      </View>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        errorText={t('profile.nameInvalid')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={error} />
      <Section footnote={t('profile.timezoneNote')}>
        <List>
          <ListRow
            title={t('profile.email')}
            subtitle={user.email}
            value={t(user.isEmailVerified ? 'profile.verified' : 'profile.unverified')}
          />
          <ListRow title={t('profile.timezone')} value={getTimezoneCity(user.timezone, language)} />
        </List>
      </Section>
      {!user.isEmailVerified && <VerificationNotice />}
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', paddingTop: spacing.sm } });
