import { getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import type { PictureFilter } from '@trail-camera/contract/gallery';
import type { Location } from '@trail-camera/contract/locations';
import type { Picture } from '@trail-camera/contract/pictures';
import { findLocalHour } from '../../i18n/clockHours';
import type { Database } from '../../platform/database';
import { applyMutation, type QueuedMutation } from '../queue/queuedMutation';
import { buildPictureCondition, type PictureRange } from './pictureConditions';

const NEWEST_FIRST = 'captured_at_ms DESC, id DESC';
const NO_LIMIT = -1;

/** `picture` is `serverPicture` with the queued mutations applied. */
type Entry = { serverPicture: Picture; picture: Picture };

function getTimezoneById(locations: Location[]): Map<string, string> {
  return new Map(locations.map(({ id, timezone }) => [id, timezone]));
}

/** Pictures keep their identity until they change, so that one change re-renders one tile. */
export class PictureTable {
  private readonly entryById = new Map<string, Entry>();
  private overlay: QueuedMutation[] = [];
  private timezoneByLocationId: Map<string, string>;

  /** `locations` are those that the stored rows were written with. */
  constructor(
    private readonly database: Database,
    locations: Location[],
  ) {
    this.timezoneByLocationId = getTimezoneById(locations);
  }

  find(id: string): Picture | undefined {
    return this.loadEntries([id])[0]?.picture;
  }

  findServerVersion(id: string): Picture | undefined {
    return this.loadEntries([id])[0]?.serverPicture;
  }

  listIds(filter: Partial<PictureFilter>, range?: PictureRange, limit = NO_LIMIT): string[] {
    const { sql, parameters } = buildPictureCondition(filter, range);
    return this.database
      .getAllSync<{ id: string }>(`SELECT id FROM pictures WHERE ${sql} ORDER BY ${NEWEST_FIRST} LIMIT ?`, [
        ...parameters,
        limit,
      ])
      .map((row) => row.id);
  }

  list(filter: Partial<PictureFilter>, range?: PictureRange, limit?: number): Picture[] {
    return this.loadEntries(this.listIds(filter, range, limit)).map((entry) => entry.picture);
  }

  upsert(serverPicture: Picture): void {
    if (
      JSON.stringify(serverPicture) !== JSON.stringify(this.entryById.get(serverPicture.id)?.serverPicture)
    ) {
      this.writeRow(serverPicture);
    }
  }

  delete(id: string): void {
    this.database.runSync('DELETE FROM pictures WHERE id = ?', [id]);
    this.entryById.delete(id);
  }

  hasOverlay(id: string): boolean {
    return this.overlay.some((mutation) => mutation.pictureId === id);
  }

  /** Rewrites the rows whose mutations changed, so that SQL filters see queued stars and corrections. */
  setOverlay(overlay: QueuedMutation[]): void {
    const changedMutations = [
      ...overlay.filter((mutation) => !this.overlay.includes(mutation)),
      ...this.overlay.filter((mutation) => !overlay.includes(mutation)),
    ];
    this.overlay = overlay;
    this.loadEntries(changedMutations.map((mutation) => mutation.pictureId)).forEach((entry) =>
      this.writeRow(entry.serverPicture),
    );
  }

  /** Rewrites the rows of each location that is new or has another time zone, so that the hour filter follows. */
  setLocations(locations: Location[]): void {
    const changedLocations = locations.filter(
      ({ id, timezone }) => this.timezoneByLocationId.get(id) !== timezone,
    );
    this.timezoneByLocationId = getTimezoneById(locations);
    changedLocations
      .flatMap(({ id }) => this.loadEntries(this.listIds({ locationIds: [id] })))
      .forEach((entry) => this.writeRow(entry.serverPicture));
  }

  /** Keeps `maxRowCount` rows: favourites first, then the newest. */
  evict(maxRowCount: number): void {
    this.database.runSync(
      `DELETE FROM pictures WHERE id NOT IN
         (SELECT id FROM pictures ORDER BY is_favourite DESC, ${NEWEST_FIRST} LIMIT ?)`,
      [maxRowCount],
    );
    this.entryById.clear();
  }

  private loadEntries(ids: string[]): Entry[] {
    const missingIds = ids.filter((id) => !this.entryById.has(id));
    if (missingIds.length > 0) {
      this.database
        .getAllSync<{ json: string }>(
          'SELECT json FROM pictures WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(missingIds)],
        )
        .forEach((row) => this.createEntry(JSON.parse(row.json) as Picture));
    }
    return ids.flatMap((id) => this.entryById.get(id) ?? []);
  }

  private createEntry(serverPicture: Picture): Entry {
    const overlaidPicture = this.overlay
      .filter((mutation) => mutation.pictureId === serverPicture.id)
      .reduce(applyMutation, serverPicture);
    const previousPicture = this.entryById.get(serverPicture.id)?.picture;
    const isUnchanged =
      previousPicture && JSON.stringify(previousPicture) === JSON.stringify(overlaidPicture);
    const entry = { serverPicture, picture: isUnchanged ? previousPicture : overlaidPicture };
    this.entryById.set(serverPicture.id, entry);
    return entry;
  }

  private findHour({ locationId, effectiveCapturedAt }: Picture): number | null {
    const timezone = this.timezoneByLocationId.get(locationId);
    const hour = timezone ? findLocalHour(new Date(effectiveCapturedAt), timezone) : undefined;
    return hour === undefined ? null : Math.floor(hour);
  }

  private writeRow(serverPicture: Picture): void {
    const { picture } = this.createEntry(serverPicture);
    this.database.runSync('INSERT OR REPLACE INTO pictures VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)', [
      picture.id,
      picture.locationId,
      picture.cameraId,
      Date.parse(picture.effectiveCapturedAt),
      this.findHour(picture),
      Number(picture.isFavourite),
      Number(picture.share !== null),
      JSON.stringify(getPictureSpeciesCodes(picture)),
      JSON.stringify(serverPicture),
    ]);
  }
}
