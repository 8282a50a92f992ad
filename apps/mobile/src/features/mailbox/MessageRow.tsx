import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Icon, IconBadge, spacing, Text, Touchable } from '../../ui';
import { MessageDetails } from './MessageDetails';
import { getMessageOutcome } from './messageOutcome';

interface MessageRowProps {
  cameraId: string;
  entry: MessageLogEntry;
  isExpandedByDefault: boolean;
}

export function MessageRow({ cameraId, entry, isExpandedByDefault }: MessageRowProps): ReactNode {
  const { t } = useTranslation('mailbox');
  const { formatDateTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(isExpandedByDefault);
  const { title, icon } = getMessageOutcome(t, entry);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        <IconBadge icon={icon} size={40} tone={entry.problems.length > 0 ? 'warning' : 'accent'} />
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
  texts: { flex: 1, gap: 2 },
});
