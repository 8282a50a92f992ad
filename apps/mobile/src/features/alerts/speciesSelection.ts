import type { AlertSettings } from '@trail-camera/contract/alerts';
import { findSpecies } from '@trail-camera/contract/species';

function getGroupCodes(speciesCodes: string[]): string[] {
  return speciesCodes.flatMap((code) => findSpecies(code)?.groupCode ?? []);
}

/**
 * Rules match codes exactly, but a classifier may report only a species' group. So the group is selected with
 * its species, and deselected with its last one. The user can still deselect it by itself.
 */
export function applyGroupSelection(previousCodes: string[], nextCodes: string[]): string[] {
  const addedGroupCodes = getGroupCodes(nextCodes.filter((code) => !previousCodes.includes(code)));
  const neededGroupCodes = getGroupCodes(nextCodes);
  const orphanedGroupCodes = getGroupCodes(previousCodes).filter((code) => !neededGroupCodes.includes(code));
  return [...new Set([...nextCodes, ...addedGroupCodes])].filter(
    (code) => !orphanedGroupCodes.includes(code),
  );
}

/** Returns the groups that are selected together with one of their species. */
export function getAccompanyingGroupCodes(speciesCodes: string[]): string[] {
  const groupCodes = getGroupCodes(speciesCodes);
  return speciesCodes.filter((code) => groupCodes.includes(code));
}

/** Returns the "always alert" species that no enabled rule names. They pass quiet hours, but never alert. */
export function findUnmatchedSpecies({ push, email, prefs }: AlertSettings): string[] {
  const enabledRules = [push, email].filter((rule) => rule.enabled);
  if (enabledRules.length === 0 || enabledRules.some((rule) => rule.speciesCodes.length === 0)) {
    return [];
  }
  const ruleCodes = enabledRules.flatMap((rule) => rule.speciesCodes);
  return prefs.alwaysAlertSpeciesCodes.filter((code) => !ruleCodes.includes(code));
}
