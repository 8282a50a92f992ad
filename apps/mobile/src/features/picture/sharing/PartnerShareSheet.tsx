import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { Location } from '@trail-camera/contract/locations';
import { hasPermission } from '@trail-camera/contract/permissions';
import type { Picture } from '@trail-camera/contract/pictures';
import { MAX_SHARE_NOTE_LENGTH, type ShareInput, shareInputSchema } from '@trail-camera/contract/sharing';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../store/useSession';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ErrorState,
  FormTextField,
  Notice,
  Sheet,
  showToast,
  Skeleton,
} from '../../../ui';
import { useListMembersQuery } from '../../locations/locationsApi';
import { RecipientList } from './RecipientList';
import { useSharePictureMutation } from './sharingApi';

type PartnerShareSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  picture: Picture;
  location: Location;
};

/** The form's state lives outside the sheet, so that closing it by accident loses no text. */
export function PartnerShareSheet({ isOpen, onClose, picture, location }: PartnerShareSheetProps): ReactNode {
  const { t } = useTranslation('picture');
  const navigation = useNavigation();
  const { user } = useSession();
  const members = useListMembersQuery(location.id, { skip: !isOpen });
  const partners = members.data?.filter((member) => member.userId !== user?.id);
  const [sharePicture, { isLoading: isSending, error }] = useSharePictureMutation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(shareInputSchema),
    defaultValues: { recipientIds: [], note: '' },
  });
  const recipients = useController({ control, name: 'recipientIds' });

  async function sendShare(input: ShareInput): Promise<void> {
    const result = await sharePicture({ ...input, pictureId: picture.id });
    if (!result.error) {
      showToast(t('partners.sent'));
      onClose();
      reset();
    }
  }

  function openInvite(): void {
    onClose();
    navigation.navigate('Invite', { locationId: location.id });
  }

  function renderContent(): ReactNode {
    if (!partners) {
      return members.error ? (
        <ErrorState isCompact error={members.error} onRetry={members.refetch} />
      ) : (
        <Skeleton height={104} />
      );
    }
    if (partners.length === 0) {
      const canInvite = hasPermission(location.role, 'member:manage');
      return (
        <EmptyState
          isCompact
          icon={Users}
          title={t('partners.empty.title')}
          message={t('partners.empty.message', { location: location.name })}
          action={canInvite ? { label: t('partners.empty.action'), onPress: openInvite } : undefined}
        />
      );
    }
    return (
      <>
        <RecipientList
          partners={partners}
          selectedIds={recipients.field.value}
          onChange={recipients.field.onChange}
        />
        {recipients.fieldState.error && <Notice tone="danger" title={t('partners.recipientMissing')} />}
      </>
    );
  }

  // The note is in the footer, where it stays above the keyboard however many partners there are.
  const footer = (
    <>
      <FormTextField
        control={control}
        name="note"
        label={t('partners.note')}
        placeholder={t('partners.notePlaceholder')}
        errorText={t('partners.noteTooLong', { max: MAX_SHARE_NOTE_LENGTH })}
        returnKeyType="done"
      />
      <ErrorNotice error={error} />
      <Button icon={Send} label={t('partners.send')} isBusy={isSending} onPress={handleSubmit(sendShare)} />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('share.partners')}
      footer={Boolean(partners?.length) && footer}
    >
      {renderContent()}
    </Sheet>
  );
}
