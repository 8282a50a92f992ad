import type { en } from './en';

export const de: typeof en = {
  search: 'Wildart suchen',
  suggested: 'Vorschläge',
  others: 'Weitere Arten',
  noMatch: {
    title: 'Keine Art gefunden',
    message: 'Versuch den deutschen, englischen oder waidmännischen Namen.',
  },
  title: {
    analysing: 'Wird erkannt\u00a0…',
    failed: 'Nicht erkannt',
    empty: 'Leer',
    counted: '{{count}} × {{name}}',
  },
};
