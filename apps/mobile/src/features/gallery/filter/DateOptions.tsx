import { max, min, subMonths } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField, SegmentedControl, spacing } from '../../../ui';
import { useTodayStartMs } from '../useTodayStartMs';
import { createDayRange, getLastDay } from './dateFilter';
import { useGalleryFilter } from './useGalleryFilter';

const DATE_FILTER_TYPES = ['any', 'lastNight', 'lastWeek', 'range'] as const;

export function DateOptions(): ReactNode {
  const { t } = useTranslation('gallery');
  const { filter, pictureFilter, updateFilter } = useGalleryFilter();
  const today = new Date(useTodayStartMs());
  // A new range starts from the preset that it replaces.
  const lastDay = pictureFilter.to ? getLastDay(pictureFilter.to) : today;
  const firstDay = pictureFilter.from ? new Date(pictureFilter.from) : subMonths(lastDay, 1);

  return (
    <>
      <SegmentedControl
        label={t('filter.date')}
        options={DATE_FILTER_TYPES.map((value) => ({ value, label: t(`filter.${value}`) }))}
        value={filter.date.type}
        onChange={(type) =>
          updateFilter({ date: type === 'range' ? createDayRange(firstDay, lastDay) : { type } })
        }
      />
      {filter.date.type === 'range' && (
        <View style={styles.range}>
          <DateTimeField
            mode="date"
            label={t('filter.from')}
            value={firstDay}
            onChange={(day) => updateFilter({ date: createDayRange(day, max([day, lastDay])) })}
          />
          <DateTimeField
            mode="date"
            label={t('filter.to')}
            value={lastDay}
            onChange={(day) => updateFilter({ date: createDayRange(min([day, firstDay]), day) })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ range: { flexDirection: 'row', gap: spacing.sm } });
