import { useNavigation } from '@react-navigation/native';
import type { Picture } from '@trail-camera/contract/pictures';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBarButton } from '../picture/ActionBarButton';
import { usePictureFileRequest } from './usePictureFileRequest';

const APPEARANCE_BY_STATE = {
  none: { icon: Video, color: 'text' },
  requested: { icon: Clock, color: 'text' },
  uploading: { icon: CloudUpload, color: 'text' },
  available: { icon: CirclePlay, color: 'accent' },
  failed: { icon: CircleAlert, color: 'danger' },
  expired: { icon: VideoOff, color: 'textMuted' },
} as const;

/** Opens the Video screen, which plays the video, offers to request it, or says where it is. */
export function VideoAction({ picture }: { picture: Picture }): ReactNode {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { camera } = usePictureFileRequest(picture, 'video');
  const { videoState } = picture;
  if (videoState === 'none' && !camera) {
    return null;
  }

  return (
    <ActionBarButton
      {...APPEARANCE_BY_STATE[videoState]}
      label={t(`video.actions.${videoState}`)}
      onPress={() => navigation.navigate('Video', { pictureId: picture.id })}
    />
  );
}
