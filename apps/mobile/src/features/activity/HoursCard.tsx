import type { Activity } from '@trail-camera/contract/activity';
import { differenceInDays } from 'date-fns';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHourRange } from '../../i18n/clockHours';
import { Card, Icon, Text, Touchable } from '../../ui';
import { HourChart } from './HourChart';
import { getSunRelation, type Night } from './night';
import { findPeak, MIN_SEQUENCE_COUNT } from './peakHours';

/** Over a longer period the sun times move too far for one relation to hold. */
const MAX_DAY_COUNT_FOR_SUN_RELATION = 31;

type HoursCardProps = {
  activity: Activity;
  night: Night | undefined;
  /** `hours` are consecutive. An empty list means the whole day. */
  onPressHours: (hours: number[]) => void;
};

export function HoursCard({ activity, night, onPressHours }: HoursCardProps): ReactNode {
  const { t } = useTranslation('activity');
  const { sequenceCount: totalCount, sequenceCountByHour } = activity;
  const peak = findPeak(sequenceCountByHour);

  function getTexts(): { label: string; headline: string; detail: string } {
    if (!peak) {
      const reason = totalCount < MIN_SEQUENCE_COUNT ? 'tooFew' : 'even';
      const sample = t('sequenceCount', { count: totalCount });
      return {
        label: t('noPeak.label'),
        headline: t(`noPeak.${reason}`),
        detail: t(`noPeak.${reason}Message`, { sample, minCount: MIN_SEQUENCE_COUNT }),
      };
    }
    const details = [t('peak.sample', { count: peak.sequenceCount, totalCount })];
    if (night && differenceInDays(activity.to, activity.from) <= MAX_DAY_COUNT_FOR_SUN_RELATION) {
      const { key, hourCount } = getSunRelation(peak.startHour, night);
      details.push(t(`peak.${key}`, { count: hourCount }));
    }
    return {
      label: t('peak.label'),
      headline: formatHourRange(peak.hours),
      detail: details.join(' · '),
    };
  }
  const { label, headline, detail } = getTexts();
  const peakHours = peak?.hours ?? [];

  return (
    <Card>
      <Touchable accessibilityHint={t('openGallery')} onPress={() => onPressHours(peakHours)}>
        <View style={styles.labelRow}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
        <Text variant="title">{headline}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Touchable>
      <HourChart
        sequenceCountByHour={sequenceCountByHour}
        highlightedHours={peakHours}
        night={night}
        onPressHour={(hour) => onPressHours([hour])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ labelRow: { flexDirection: 'row', justifyContent: 'space-between' } });
