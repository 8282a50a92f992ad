import type { en } from './en';

export const de: typeof en = {
  title: 'In drei Schritten zum ersten Bild',
  location: { title: 'Lege einen Standort an', message: 'Benenne die Stelle und setze sie auf die Karte.' },
  camera: {
    title: 'Verbinde eine Wildkamera',
    message: 'Unsere per QR-Code, jede andere Marke per E\u2011Mail.',
  },
  picture: { title: 'Sieh, was anwechselt', message: 'Wir erkennen die Wildart und melden sie sofort.' },
};
