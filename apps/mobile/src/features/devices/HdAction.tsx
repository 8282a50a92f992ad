import type { Picture } from '@trail-camera/contract/pictures';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageUp from 'lucide-react-native/icons/image-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../ui';
import { ActionBarButton } from '../picture/ActionBarButton';
import { usePictureFileRequest } from './usePictureFileRequest';

const APPEARANCE_BY_STATE = {
  none: { icon: ImageUp, color: 'text' },
  requested: { icon: ImageUp, color: 'text' },
  available: { icon: CircleCheck, color: 'accent' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

/** Renders nothing for mailed and imported pictures, which are HD from the start. */
export function HdAction({ picture }: { picture: Picture }): ReactNode {
  const { t } = useTranslation('devices');
  const { camera, isSending, sendRequest } = usePictureFileRequest(picture, 'hd');
  const { hdState } = picture;
  if (!camera) {
    return null;
  }

  return (
    <ActionBarButton
      {...APPEARANCE_BY_STATE[hdState]}
      label={t(`hd.actions.${hdState}`)}
      isBusy={isSending || hdState === 'requested'}
      onPress={hdState === 'available' ? () => showToast(t('hd.available')) : sendRequest}
    />
  );
}
