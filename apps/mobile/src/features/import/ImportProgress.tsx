import { BYTES_PER_MEGABYTE, MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT } from '@trail-camera/contract/limits';
import { useKeepAwake } from 'expo-keep-awake';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Card, ErrorNotice, List, ListRow, radius, Section, Text, useTheme } from '../../ui';
import type { FileOutcome } from './runImport';
import type { ImportState } from './useImport';

const MAX_LISTED_FILE_COUNT = 20;
const LIMITS = {
  maxMb: MAX_IMAGE_BYTES / BYTES_PER_MEGABYTE,
  maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1_000_000,
};

type ImportProgressProps = {
  phase: 'running' | 'stopped' | 'finished';
} & Omit<ImportState, 'phase'>;

/** A locked phone suspends the app and its uploads. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function ProgressCard({ phase, files, outcomeByFile }: ImportProgressProps): ReactNode {
  const { t } = useTranslation('import');
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const doneCount = outcomeByFile.size;
  const hasHint = phase !== 'finished' || [...outcomeByFile.values()].includes('imported');
  return (
    <Card>
      <View>
        <Text role="heading" aria-live="polite" variant="label" color="textMuted">
          {t(`progress.${phase}`)}
        </Text>
        <Text variant="largeTitle">
          {t('progress.count', { done: formatNumber(doneCount), total: formatNumber(files.length) })}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('title')}
        aria-valuemin={0}
        aria-valuemax={files.length}
        aria-valuenow={doneCount}
        style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
      >
        <View
          style={[
            styles.track,
            { width: `${(100 * doneCount) / files.length}%`, backgroundColor: colors.accent },
          ]}
        />
      </View>
      {hasHint && (
        <Text variant="caption" color="textMuted">
          {t(`progress.${phase}Hint`)}
        </Text>
      )}
    </Card>
  );
}

export function ImportProgress(props: ImportProgressProps): ReactNode {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormat();
  const results = [...props.outcomeByFile];
  const formatCount = (expected: FileOutcome): string =>
    formatNumber(results.filter(([, outcome]) => outcome === expected).length);
  const skippedFiles = results.flatMap(([{ name }, outcome]) =>
    outcome === 'imported' || outcome === 'duplicate' ? [] : [{ name, reason: outcome }],
  );
  const unlistedCount = skippedFiles.length - MAX_LISTED_FILE_COUNT;
  return (
    <>
      {props.phase === 'running' && <KeepAwake />}
      <ProgressCard {...props} />
      <ErrorNotice error={props.error} />
      <List>
        <ListRow icon={ImagePlus} title={t('outcomes.imported')} value={formatCount('imported')} />
        <ListRow icon={CopyCheck} title={t('outcomes.duplicate')} value={formatCount('duplicate')} />
        <ListRow icon={ImageOff} title={t('outcomes.skipped')} value={formatNumber(skippedFiles.length)} />
      </List>
      {skippedFiles.length > 0 && (
        <Section
          title={t('skippedFiles')}
          footnote={unlistedCount > 0 ? t('moreSkipped', { count: unlistedCount }) : undefined}
        >
          <List>
            {skippedFiles.slice(0, MAX_LISTED_FILE_COUNT).map(({ name, reason }, index) => (
              <ListRow key={index} title={name} subtitle={t(`skipReasons.${reason}`, LIMITS)} />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ track: { height: 10, borderRadius: radius.pill, overflow: 'hidden' } });
