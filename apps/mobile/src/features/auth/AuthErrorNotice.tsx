import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { getErrorText, Notice } from '../../ui';

type AuthErrorNoticeProps = {
  error: unknown;
  action?: ComponentProps<typeof Notice>['action'];
};

export function AuthErrorNotice({ error, action }: AuthErrorNoticeProps): ReactNode {
  const { t } = useTranslation('auth');
  if (!error) {
    return null;
  }
  const { kind, code } = toApiError(error);
  const isUnavailable = kind === 'network' || code === 'internal_error';
  return (
    <Notice tone="danger" title={isUnavailable ? t('unavailable') : getErrorText(error)} action={action} />
  );
}
