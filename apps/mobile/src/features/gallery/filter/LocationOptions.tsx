import type { ReactNode } from 'react';
import { useLocations } from '../../../offline/useLocations';
import { Chip, ChipGroup, toggleValue } from '../../../ui';
import { useGalleryFilter } from './useGalleryFilter';
import { formatCount, usePictureCounts } from './usePictureCounts';

export function LocationOptions(): ReactNode {
  const { locations } = useLocations();
  const { filter, pictureFilter, updateFilter } = useGalleryFilter();
  const { countByLocationId } = usePictureCounts(pictureFilter);

  return (
    <ChipGroup>
      {locations.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          detail={formatCount(countByLocationId[id])}
          isSelected={filter.locationIds.includes(id)}
          onPress={() => updateFilter({ locationIds: toggleValue(filter.locationIds, id) })}
        />
      ))}
    </ChipGroup>
  );
}
