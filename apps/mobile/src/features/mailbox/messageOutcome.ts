import { BYTES_PER_MEGABYTE, MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT } from '@trail-camera/contract/limits';
import {
  MAX_FORWARDING_DEPTH,
  MAX_MESSAGE_BYTES,
  MAX_PICTURE_COUNT_PER_MESSAGE,
  type MessageLogEntry,
  type MessageProblem,
} from '@trail-camera/contract/messageLog';
import type { TFunction } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Image from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import type { IconComponent } from '../../ui';

type Outcome = { title: string; icon: IconComponent };

const LIMITS = {
  maxImageMb: MAX_IMAGE_BYTES / BYTES_PER_MEGABYTE,
  maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1_000_000,
  maxMessageMb: MAX_MESSAGE_BYTES / BYTES_PER_MEGABYTE,
  maxPictureCount: MAX_PICTURE_COUNT_PER_MESSAGE,
  maxForwardingDepth: MAX_FORWARDING_DEPTH,
};

export function getProblemTitle(t: TFunction<'mailbox'>, { code }: MessageProblem): string {
  return t(`problems.${code}.title`, LIMITS);
}

function getOutcomeWithoutFiles(t: TFunction<'mailbox'>, entry: MessageLogEntry): Outcome {
  if (!entry.isCameraReport) {
    return { title: t('outcome.confirmation'), icon: KeyRound };
  }
  return entry.hasStatusValues
    ? { title: t('outcome.statusOnly'), icon: Activity }
    : { title: t('outcome.noPicture'), icon: Mail };
}

/** Says what became of a message, such as "2 pictures · Picture larger than 15 MB". */
export function getMessageOutcome(t: TFunction<'mailbox'>, entry: MessageLogEntry): Outcome {
  if (!entry.isProcessed) {
    return { title: t('outcome.processing'), icon: Clock };
  }
  const fileCounts = [
    { key: 'pictures', count: entry.pictureIds.length, icon: Image },
    { key: 'videos', count: entry.videos.length, icon: Video },
    { key: 'duplicates', count: entry.duplicateCount, icon: Copy },
  ] as const;
  const presentFiles = fileCounts.filter(({ count }) => count > 0);
  const titles = new Set([
    ...presentFiles.map(({ key, count }) => t(`outcome.${key}`, { count })),
    ...entry.problems.map((problem) => getProblemTitle(t, problem)),
  ]);
  const icon = entry.problems.length > 0 ? TriangleAlert : presentFiles[0]?.icon;
  return icon ? { title: [...titles].join(' · '), icon } : getOutcomeWithoutFiles(t, entry);
}
