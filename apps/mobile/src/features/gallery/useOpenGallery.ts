import { useNavigation } from '@react-navigation/native';
import type { PictureFilter } from '@trail-camera/contract/gallery';
import { useAppDispatch } from '../../store/hooks';
import { toGalleryFilter } from './filter/galleryFilter';
import { galleryFilterSet } from './filter/galleryFilterSlice';

/** Returns a function that replaces the Gallery's filter and switches to its tab. */
export function useOpenGallery(): (filter: Partial<PictureFilter>) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (filter) => {
    dispatch(galleryFilterSet(toGalleryFilter(filter)));
    navigation.navigate('Tabs', { screen: 'Gallery' }, { pop: true });
  };
}
