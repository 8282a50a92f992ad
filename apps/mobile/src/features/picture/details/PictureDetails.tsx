import type { Location } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui';
import { useHasPermission } from '../../cameras/usePermissions';
import { getVisibleDetections } from '../../species/pictureTitle';
import { useSequence } from '../useSequence';
import { BoxToggle } from '../viewer/BoxToggle';
import { PictureCameraRow } from './PictureCameraRow';
import { PictureFacts } from './PictureFacts';
import { PictureHeading } from './PictureHeading';
import { PictureNotices } from './PictureNotices';
import { SequenceStrip } from './SequenceStrip';

type PictureDetailsProps = {
  picture: Picture;
  location: Location | undefined;
  onSelect: (pictureId: string) => void;
};

export function PictureDetails({ picture, location, onSelect }: PictureDetailsProps): ReactNode {
  const sequence = useSequence(picture);
  const canCorrect = useHasPermission(picture.locationId, 'picture:correct');

  return (
    <ScrollView>
      <View style={styles.stripRow}>
        <SequenceStrip picture={picture} sequence={sequence} onSelect={onSelect} />
        {getVisibleDetections(picture).some((detection) => detection.box) && <BoxToggle />}
      </View>
      <View style={styles.content}>
        <PictureHeading picture={picture} canCorrect={canCorrect} />
        <PictureNotices picture={picture} canCorrect={canCorrect} />
        <View style={styles.cards}>
          <PictureFacts picture={picture} coordinates={location} />
          <PictureCameraRow picture={picture} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stripRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 10,
    paddingRight: spacing.md,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cards: { gap: spacing.sm },
});
