import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LargeHeader } from '../../ui';
import { ViewSheet } from './ViewSheet';
import { FilterChips } from './filter/FilterChips';
import { FilterSheet, type FilterScope } from './filter/FilterSheet';
import { useGalleryFilter } from './filter/useGalleryFilter';
import type { Selection } from './selection/useSelection';

/** The title with its buttons, the filter chips, and the sheets that they open. */
export function GalleryHeader({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation('gallery');
  const navigation = useNavigation();
  const { isFiltered } = useGalleryFilter();
  const [openSheet, setOpenSheet] = useState<'filter' | 'view' | null>(null);
  const [filterScope, setFilterScope] = useState<FilterScope>('all');

  function openFilterSheet(scope: FilterScope): void {
    setFilterScope(scope);
    setOpenSheet('filter');
  }

  return (
    <>
      {selection.selectedIds.size > 0 ? (
        <LargeHeader
          title={t('selection.title', { count: selection.selectedIds.size })}
          actions={
            <IconButton
              icon={X}
              variant="surface"
              label={t('selection.end')}
              onPress={selection.clearSelection}
            />
          }
        />
      ) : (
        <LargeHeader
          title={t('title')}
          actions={
            <>
              <IconButton
                icon={Bell}
                variant="surface"
                label={t('alerts')}
                onPress={() => navigation.navigate('Alerts')}
              />
              <IconButton
                icon={Layers}
                variant="surface"
                label={t('view.title')}
                onPress={() => setOpenSheet('view')}
              />
              <IconButton
                icon={SlidersHorizontal}
                variant={isFiltered ? 'accent' : 'surface'}
                label={t(isFiltered ? 'filter.activeTitle' : 'filter.title')}
                onPress={() => openFilterSheet('all')}
              />
            </>
          }
        />
      )}
      <FilterChips onOpenSheet={openFilterSheet} />
      <FilterSheet isOpen={openSheet === 'filter'} scope={filterScope} onClose={() => setOpenSheet(null)} />
      <ViewSheet isOpen={openSheet === 'view'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
