import { getPictureSpeciesCodes } from './detections';
import type { Picture } from './pictures';
import { EMPTY_SPECIES_CODE } from './species';

export const MAX_SEQUENCE_GAP_MS = 10 * 60_000;

type SequenceMember = Pick<Picture, 'cameraId' | 'effectiveCapturedAt' | 'analysisState' | 'detections'>;

/**
 * Groups `pictures`, sorted newest first, into runs of non-empty pictures from one camera with gaps of
 * at most `MAX_SEQUENCE_GAP_MS`. An empty picture forms a group of its own and interrupts no run.
 * Groups and their members keep the input order.
 */
export function groupIntoSequences<Member extends SequenceMember>(pictures: readonly Member[]): Member[][] {
  const groups: Member[][] = [];
  const openRunByCameraId = new Map<string, { members: Member[]; oldestTimeMs: number }>();
  for (const picture of pictures) {
    if (getPictureSpeciesCodes(picture).includes(EMPTY_SPECIES_CODE)) {
      groups.push([picture]);
      continue;
    }
    const timeMs = Date.parse(picture.effectiveCapturedAt);
    const openRun = openRunByCameraId.get(picture.cameraId);
    if (openRun && openRun.oldestTimeMs - timeMs <= MAX_SEQUENCE_GAP_MS) {
      openRun.members.push(picture);
      openRun.oldestTimeMs = timeMs;
    } else {
      const members = [picture];
      groups.push(members);
      openRunByCameraId.set(picture.cameraId, { members, oldestTimeMs: timeMs });
    }
  }
  return groups;
}
