export const en = {
  search: 'Search species',
  suggested: 'Suggested',
  others: 'Other species',
  noMatch: { title: 'No species found', message: 'Try the English, German or hunters’ name.' },
  title: {
    analysing: 'Analysing…',
    failed: 'Not recognised',
    empty: 'Empty',
    counted: '{{count}} × {{name}}',
  },
};
