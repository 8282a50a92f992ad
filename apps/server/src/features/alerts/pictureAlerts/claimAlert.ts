import type { AlertChannel } from '@trail-camera/contract/alerts';
import { MAX_SEQUENCE_GAP_MS } from '@trail-camera/contract/sequences';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { Recipient } from '../settings/recipients';
import type { AlertPicture } from './alertPicture';

export type Alert = {
  recipient: Recipient;
  channel: AlertChannel;
  picture: AlertPicture;
  /** The picture's species that the recipient's rule matches; at least one. */
  speciesCodes: string[];
  now: Date;
};

/**
 * Records `alert` and advances the series of each of its species in one statement, whose row locks order
 * concurrent workers. Resolves to the first picture of each series, or to none if `alert` was recorded before.
 */
async function recordAlert(database: Database, alert: Alert): Promise<string[]> {
  const { recipient, channel, picture, speciesCodes, now } = alert;
  const maxGap = sql`${MAX_SEQUENCE_GAP_MS} * interval '1 millisecond'`;
  // The alert time joins a burst that is analysed out of order; the capture time joins a slowly delivered one.
  const { rows } = await sql<{ firstPictureId: string }>`
    with new_alert as (
      insert into alerts (picture_id, user_id, channel) values (${picture.id}, ${recipient.userId}, ${channel})
      on conflict do nothing
      returning *
    )
    insert into alert_series as series
      (user_id, channel, location_id, camera_id, species_code, first_picture_id, last_captured_at, last_alerted_at)
    select user_id, channel, ${picture.locationId}, ${picture.cameraId}, species_code, picture_id,
      ${picture.effectiveCapturedAt}, ${now}
    from new_alert, unnest(${speciesCodes}::text[]) as species_code
    order by species_code
    on conflict (user_id, channel, location_id, camera_id, species_code) do update set
      first_picture_id = case
        when excluded.last_alerted_at - series.last_alerted_at <= ${maxGap}
          or excluded.last_captured_at - series.last_captured_at between -(${maxGap}) and ${maxGap}
        then series.first_picture_id
        else excluded.first_picture_id
      end,
      last_captured_at = excluded.last_captured_at,
      last_alerted_at = excluded.last_alerted_at
    returning first_picture_id
  `.execute(database);
  return rows.map((row) => row.firstPictureId);
}

/**
 * Resolves to the id of the picture that began the alert's series, which is its own if any species is new.
 * Resolves to undefined if nothing is to be sent: it was sent before, or is a repeat that the rule drops.
 */
export async function claimAlert(database: Database, alert: Alert): Promise<string | undefined> {
  const firstPictureIds = await recordAlert(database, alert);
  if (firstPictureIds.includes(alert.picture.id)) {
    return alert.picture.id;
  }
  return alert.recipient.alertSettings[alert.channel].isFirstOfSeriesOnly ? undefined : firstPictureIds[0];
}
