import { getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import type { Language } from '@trail-camera/contract/language';
import { getSpeciesName } from '@trail-camera/contract/species';
import { stringify } from 'csv-stringify/sync';
import { DateTime } from 'luxon';
import type { OwnPicture } from './ownPictures';
import { toSpreadsheetText } from './safeNames';
import { EXPORT_TEXTS } from './texts';

/** Paths inside the ZIP. */
type EntryPaths = { picturePath: string; videoPath: string | null };

// German Excel expects semicolons and decimal commas, and recognizes UTF-8 only by its byte order mark.
const CSV_FORMAT = { delimiter: ';', record_delimiter: 'windows', quoted_match: /[\r\n]/ } as const;

function formatNumber(value: number): string {
  return String(Number(value.toFixed(6))).replace('.', ',');
}

export function formatCsvHeader(language: Language): string {
  return stringify([Object.values(EXPORT_TEXTS[language].headings)], { ...CSV_FORMAT, bom: true });
}

/** Returns one row per detection, or a single row for a picture without any. */
export function formatCsvRows(picture: OwnPicture, paths: EntryPaths, language: Language): string {
  const { headings, yes, no } = EXPORT_TEXTS[language];
  const { location, detections } = picture;
  const getName = (code?: string | null): string | null => (code ? getSpeciesName(code, language) : null);
  const pictureCells = {
    ...picture,
    ...location,
    ...paths,
    capturedAt: DateTime.fromJSDate(picture.effectiveCapturedAt, { zone: location.timezone }).toFormat(
      'yyyy-MM-dd HH:mm:ss',
    ),
    locationName: toSpreadsheetText(location.name),
    cameraName: toSpreadsheetText(picture.cameraName ?? ''),
    species: getName(getPictureSpeciesCodes(picture)[0]),
  };
  const detectionRows = detections.map(({ speciesCode, modelSpeciesCode, confidence, box }) => ({
    ...pictureCells,
    ...box,
    species: getName(speciesCode),
    modelSpecies: getName(modelSpeciesCode),
    confidencePct: confidence && Math.round(confidence * 100),
  }));
  return stringify(detectionRows.length > 0 ? detectionRows : [pictureCells], {
    ...CSV_FORMAT,
    columns: Object.keys(headings),
    cast: { number: formatNumber, boolean: (value) => (value ? yes : no) },
  });
}
