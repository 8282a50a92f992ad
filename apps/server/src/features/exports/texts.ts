import type { Language } from '@trail-camera/contract/language';

const en = {
  pushTitle: 'Your export is ready',
  pushBody: (dayCount: number): string => `You can download it for ${dayCount} days.`,
  pictureDirectory: 'pictures',
  csvFileName: 'pictures.csv',
  yes: 'yes',
  no: 'no',
  /** In the order of the CSV's columns. */
  headings: {
    picturePath: 'Picture',
    capturedAt: 'Taken',
    locationName: 'Location',
    cameraName: 'Camera',
    species: 'Species',
    modelSpecies: 'Recognised as',
    confidencePct: 'Confidence (%)',
    isNight: 'Night',
    temperatureC: 'Temperature (°C)',
    isFavourite: 'Favourite',
    videoPath: 'Video',
    timezone: 'Time zone',
    lat: 'Latitude',
    lng: 'Longitude',
    x: 'Box left',
    y: 'Box top',
    w: 'Box width',
    h: 'Box height',
  },
};

const de: typeof en = {
  pushTitle: 'Dein Export ist fertig',
  pushBody: (dayCount) => `Du kannst ihn ${dayCount} Tage lang herunterladen.`,
  pictureDirectory: 'Bilder',
  csvFileName: 'Bilder.csv',
  yes: 'ja',
  no: 'nein',
  headings: {
    picturePath: 'Bild',
    capturedAt: 'Aufgenommen',
    locationName: 'Standort',
    cameraName: 'Kamera',
    species: 'Wildart',
    modelSpecies: 'Erkannt als',
    confidencePct: 'Sicherheit (%)',
    isNight: 'Nacht',
    temperatureC: 'Temperatur (°C)',
    isFavourite: 'Favorit',
    videoPath: 'Video',
    timezone: 'Zeitzone',
    lat: 'Breitengrad',
    lng: 'Längengrad',
    x: 'Rahmen links',
    y: 'Rahmen oben',
    w: 'Rahmen Breite',
    h: 'Rahmen Höhe',
  },
};

export const EXPORT_TEXTS: Record<Language, typeof en> = { en, de };
