import type { ExportStatus } from '@trail-camera/contract/exports';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import Table from 'lucide-react-native/icons/table';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../offline/OfflineBanner';
import {
  Button,
  ErrorNotice,
  ErrorState,
  Header,
  IconBadge,
  Introduction,
  List,
  ListRow,
  radius,
  Screen,
  Section,
  Skeleton,
} from '../../ui';
import { PhotoCollage } from '../onboarding/PhotoCollage';
import { ExportStatusCard } from './ExportStatusCard';
import { useGetExportQuery, useRequestExportMutation } from './exportApi';
import { useExportDownload } from './useExportDownload';

const CONTENTS = [
  { key: 'pictures', icon: Images },
  { key: 'videos', icon: Video },
  { key: 'table', icon: Table },
] as const;

function ExportDescription({ status }: { status: ExportStatus | undefined }): ReactNode {
  const { t } = useTranslation('export');
  return (
    <>
      <PhotoCollage />
      <Introduction title={t('heading')} message={t('message')} />
      {status && <ExportStatusCard status={status} />}
      <Section footnote={t('footnote')}>
        <List>
          {CONTENTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              isEmphasized
              leading={<IconBadge icon={icon} size={40} />}
              title={t(`contents.${key}`)}
              subtitle={t(`contents.${key}Detail`)}
            />
          ))}
        </List>
      </Section>
    </>
  );
}

function ExportActions({ status }: { status: ExportStatus | undefined }): ReactNode {
  const { t } = useTranslation('export');
  const [requestExport, { isLoading, error }] = useRequestExportMutation();
  const download = useExportDownload();
  if (!status) {
    return <Skeleton height={52} borderRadius={radius.control} />;
  }
  const isReady = status.state === 'ready';
  return (
    <>
      <ErrorNotice error={error} />
      {isReady && <Button icon={Download} label={t('download')} onPress={download} />}
      <Button
        label={t(isReady ? 'createAgain' : 'create')}
        variant={isReady ? 'secondary' : 'primary'}
        isBusy={isLoading}
        isDisabled={status.state === 'preparing'}
        onPress={requestExport}
      />
    </>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('export');
  const { data: status, error, refetch } = useGetExportQuery();
  const hasFailed = !status && error !== undefined;
  return (
    <Screen
      header={
        <>
          <Header title={t('title')} />
          {!hasFailed && <OfflineBanner />}
        </>
      }
      footer={!hasFailed && <ExportActions status={status} />}
      onRefresh={refetch}
    >
      {hasFailed ? <ErrorState error={error} onRetry={refetch} /> : <ExportDescription status={status} />}
    </Screen>
  );
}
