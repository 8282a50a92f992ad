import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../api/apiError';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { getErrorText } from './feedback';

type ErrorStateProps = {
  error: unknown;
  onRetry: () => unknown;
  isCompact?: boolean;
};

/** Takes the place of content that failed to load, also for lack of a connection. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isUnreachable = toApiError(error).kind === 'network';

  return (
    <EmptyState
      icon={isUnreachable ? CloudOff : TriangleAlert}
      tone="warning"
      title={t(isUnreachable ? 'errorState.unreachable' : 'errorState.failed')}
      message={getErrorText(error)}
      action={{ label: t('retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

/** Shows why the server refused a form. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" title={getErrorText(error)} /> : null;
}
