import { useNavigation } from '@react-navigation/native';
import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Image from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyText, ListRow, Notice, radius, spacing, Text, useTheme } from '../../ui';
import { getProblemTitle } from './messageOutcome';
import { useMessageDownload } from './useMessageDownload';

type MessageDetailsProps = {
  cameraId: string;
  entry: MessageLogEntry;
};

function MessageActions({ cameraId, entry }: MessageDetailsProps): ReactNode {
  const { t } = useTranslation('mailbox');
  const navigation = useNavigation();
  const download = useMessageDownload(cameraId, entry.id);
  const { text, pictureIds, videos, rawMessageUrl } = entry;
  return (
    <View>
      {pictureIds.map((pictureId, index) => (
        <ListRow
          key={pictureId}
          icon={Image}
          title={t('log.openPicture', { count: pictureIds.length, position: index + 1 })}
          onPress={() => navigation.navigate('Picture', { pictureId })}
        />
      ))}
      {text !== null && (
        <ListRow icon={Copy} title={t('log.copyText')} hasChevron={false} onPress={() => copyText(text)} />
      )}
      {videos.map(({ fileName }, index) => (
        <ListRow
          key={index}
          icon={Video}
          title={t('log.downloadVideo', { fileName })}
          hasChevron={false}
          onPress={() => download((current) => current.videos[index]?.url)}
        />
      ))}
      {rawMessageUrl !== null && (
        <ListRow
          icon={Download}
          title={t('log.downloadMessage')}
          hasChevron={false}
          onPress={() => download((current) => current.rawMessageUrl)}
        />
      )}
    </View>
  );
}

export function MessageDetails({ cameraId, entry }: MessageDetailsProps): ReactNode {
  const { t } = useTranslation('mailbox');
  const { colors } = useTheme();
  const { sender, subject, text, problems } = entry;
  return (
    <>
      <View style={styles.details}>
        {problems.map((problem) => (
          <Notice
            key={`${problem.code} ${problem.detail}`}
            tone="warning"
            title={problem.detail || getProblemTitle(t, problem)}
            message={t(`problems.${problem.code}.advice`)}
          />
        ))}
        <View style={[styles.letter, { backgroundColor: colors.background }]}>
          <Text selectable variant="caption" color="textMuted">
            {t('log.from', { sender: sender || '–' })}
          </Text>
          {subject !== '' && (
            <Text selectable variant="label" weight="semibold">
              {subject}
            </Text>
          )}
          {text !== null && (
            <Text selectable variant="label" weight="regular">
              {text}
            </Text>
          )}
        </View>
      </View>
      <MessageActions cameraId={cameraId} entry={entry} />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  letter: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.control },
});
