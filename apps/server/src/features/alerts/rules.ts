import type { AlertChannel } from '@trail-camera/contract/alerts';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import { DateTime } from 'luxon';
import type { Recipient } from './settings/recipients';

/** Compares wall-clock times, so the range follows daylight saving. It includes its start and may cross midnight. */
export function isInQuietHours({ timezone, alertSettings }: Recipient, now: Date): boolean {
  const { hasQuietHours, quietStart, quietEnd } = alertSettings.prefs;
  if (!hasQuietHours) {
    return false;
  }
  const time = DateTime.fromJSDate(now, { zone: timezone }).toFormat('HH:mm');
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

/** Returns true if `channel` can reach `recipient` and its rule covers `locationId`. */
export function isChannelActive(recipient: Recipient, channel: AlertChannel, locationId: string): boolean {
  const { enabled, locationIds } = recipient.alertSettings[channel];
  const isDeliverable = channel === 'push' || recipient.isEmailVerified;
  return enabled && isDeliverable && (locationIds.length === 0 || locationIds.includes(locationId));
}

/** Returns those of `picture.speciesCodes` that alert `recipient` on `channel` at `now`. */
export function getMatchingSpeciesCodes(
  recipient: Recipient,
  channel: AlertChannel,
  picture: { locationId: string; speciesCodes: string[] },
  now: Date,
): string[] {
  if (!isChannelActive(recipient, channel, picture.locationId)) {
    return [];
  }
  const ruleCodes = recipient.alertSettings[channel].speciesCodes;
  const matchingCodes = picture.speciesCodes.filter((code) =>
    ruleCodes.length === 0 ? code !== EMPTY_SPECIES_CODE : ruleCodes.includes(code),
  );
  const { alwaysAlertSpeciesCodes } = recipient.alertSettings.prefs;
  return isInQuietHours(recipient, now)
    ? matchingCodes.filter((code) => alwaysAlertSpeciesCodes.includes(code))
    : matchingCodes;
}
