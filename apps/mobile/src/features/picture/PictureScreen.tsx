import { type ReactNode, useLayoutEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { usePicture } from '../../offline/usePicture';
import { ThemeOverride } from '../../ui';
import { PictureContent } from './PictureContent';
import { PicturePlaceholder } from './PicturePlaceholder';
import { usePictureDeletion } from './usePictureDeletion';
import { viewerTheme } from './viewerTheme';

export function PictureScreen({ navigation, route }: ScreenProps<'Picture'>): ReactNode {
  const { pictureId, filter } = route.params;
  const { picture: cachedPicture, ...loadState } = usePicture(pictureId);
  const deletion = usePictureDeletion();
  const picture = deletion.pendingPicture?.id === pictureId ? deletion.pendingPicture : cachedPicture;

  // From iOS 26, a swipe anywhere goes back by default, which would take the swipe to the previous picture.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <ThemeOverride value={viewerTheme}>
      {picture ? (
        <PictureContent
          picture={picture}
          filter={filter}
          deletion={deletion}
          onSelect={(id) => navigation.setParams({ pictureId: id })}
        />
      ) : (
        <PicturePlaceholder {...loadState} />
      )}
    </ThemeOverride>
  );
}
