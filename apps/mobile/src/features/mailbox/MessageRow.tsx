import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { PictureImage } from '../../offline/media/PictureImage';
import { useCachedPicture } from '../../offline/usePicture';
import { Icon, IconBadge, radius, spacing, Text, Touchable } from '../../ui';
import { MessageDetails } from './MessageDetails';
import { getMessageOutcome } from './messageOutcome';

const BADGE_SIZE = 40;

type MessageRowProps = {
  cameraId: string;
  entry: MessageLogEntry;
  isExpandedByDefault: boolean;
};

export function MessageRow({ cameraId, entry, isExpandedByDefault }: MessageRowProps): ReactNode {
  const { t } = useTranslation('mailbox');
  const { formatDateTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(isExpandedByDefault);
  const { title, icon } = getMessageOutcome(t, entry);
  const picture = useCachedPicture(entry.pictureIds[0] ?? '');
  const hasProblem = entry.problems.length > 0;
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        {picture && !hasProblem ? (
          <PictureImage
            picture={picture}
            variant="thumbnail"
            hasRetryButton={false}
            style={styles.thumbnail}
          />
        ) : (
          <IconBadge icon={icon} size={BADGE_SIZE} tone={hasProblem ? 'warning' : 'accent'} />
        )}
        <View style={styles.texts}>
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {[formatDateTime(entry.receivedAt), entry.subject].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && <MessageDetails cameraId={cameraId} entry={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  thumbnail: { width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: radius.tile },
  texts: { flex: 1, gap: 2 },
});
