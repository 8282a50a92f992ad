import type { en } from './en';

export const de: typeof en = {
  scanner: {
    refusedTitle: 'Kein Zugriff auf die Handykamera',
    refusedMessage: 'Erlaube ihn in den Einstellungen, um einen QR-Code zu scannen.',
  },
};
