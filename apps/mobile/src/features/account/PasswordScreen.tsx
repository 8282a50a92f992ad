import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { ErrorState, Header, radius, Screen, Skeleton } from '../../ui';
import { PasswordForm } from './PasswordForm';
import { useGetPasswordStatusQuery } from './accountApi';

export function PasswordScreen({ route }: ScreenProps<'Password'>): ReactNode {
  const { t } = useTranslation('account');
  const {
    data: status,
    error,
    refetch,
  } = useGetPasswordStatusQuery(undefined, { refetchOnMountOrArgChange: true });

  if (status) {
    return (
      <PasswordForm
        isCurrentPasswordRequired={status.isCurrentPasswordRequired}
        isPasswordRevoked={route.params?.reason === 'revoked'}
      />
    );
  }
  return (
    <Screen header={<Header title={t('password.title')} />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        ['current', 'new'].map((field) => <Skeleton key={field} height={76} borderRadius={radius.control} />)
      )}
    </Screen>
  );
}
