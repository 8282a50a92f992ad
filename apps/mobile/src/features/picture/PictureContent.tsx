import { useNavigation } from '@react-navigation/native';
import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { useLocation } from '../../offline/useLocations';
import { Screen } from '../../ui';
import { ActionBar } from './ActionBar';
import { PictureHeader } from './PictureHeader';
import { PictureDetails } from './details/PictureDetails';
import { usePages } from './usePages';
import type { PictureDeletion } from './usePictureDeletion';
import { PictureViewer } from './viewer/PictureViewer';

type PictureContentProps = {
  picture: Picture;
  filter: Partial<PictureFilter> | undefined;
  deletion: PictureDeletion;
  onSelect: (pictureId: string) => void;
};

export function PictureContent({ picture, filter, deletion, onSelect }: PictureContentProps): ReactNode {
  const navigation = useNavigation();
  const { location } = useLocation(picture.locationId);
  const pages = usePages(picture, filter);

  function showNeighbour(): void {
    const index = pages.indexOf(picture);
    const neighbour = pages[index + 1] ?? pages[index - 1];
    if (neighbour) {
      onSelect(neighbour.id);
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen isScrollable={false} isEdgeToEdge>
      <PictureViewer
        picture={picture}
        pictures={pages}
        onSelect={onSelect}
        header={<PictureHeader picture={picture} location={location} />}
      >
        <PictureDetails picture={picture} location={location} onSelect={onSelect} />
        {/* The key keeps a half-written note from moving to another picture. */}
        <ActionBar
          key={picture.id}
          picture={picture}
          location={location}
          isDeleting={deletion.pendingPicture?.id === picture.id}
          onDelete={() => deletion.deletePicture(picture, showNeighbour)}
        />
      </PictureViewer>
    </Screen>
  );
}
