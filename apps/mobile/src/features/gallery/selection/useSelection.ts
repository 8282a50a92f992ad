import { useFocusEffect } from '@react-navigation/native';
import type { Picture } from '@trail-camera/contract/pictures';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { triggerHaptic } from '../../../ui';

const NO_IDS: ReadonlySet<string> = new Set();

export type Selection = {
  selectedPictures: Picture[];
  selectedIds: ReadonlySet<string>;
  /** Selects all of `pictures`, or deselects them if they all were selected. */
  toggleSelection: (pictures: Picture[]) => void;
  clearSelection: () => void;
};

/** A picture that leaves `listedPictures`, for example because a partner deleted it, leaves the selection. */
export function useSelection(listedPictures: Picture[]): Selection {
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const selectedPictures = useMemo(
    () => listedPictures.filter((picture) => selectedIds.has(picture.id)),
    [listedPictures, selectedIds],
  );
  if (selectedPictures.length < selectedIds.size) {
    setSelectedIds(new Set(selectedPictures.map((picture) => picture.id)));
  }

  function toggleSelection(pictures: Picture[]): void {
    triggerHaptic();
    const ids = pictures.map((picture) => picture.id);
    setSelectedIds((currentIds) =>
      ids.every((id) => currentIds.has(id))
        ? new Set([...currentIds].filter((id) => !ids.includes(id)))
        : new Set([...currentIds, ...ids]),
    );
  }

  const isSelecting = selectedIds.size > 0;
  useFocusEffect(
    useCallback(() => {
      if (isSelecting && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          setSelectedIds(NO_IDS);
          return true;
        });
        return () => subscription.remove();
      }
    }, [isSelecting]),
  );

  return { selectedPictures, selectedIds, toggleSelection, clearSelection: () => setSelectedIds(NO_IDS) };
}
