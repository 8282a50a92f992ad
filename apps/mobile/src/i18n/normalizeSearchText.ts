/** Maps "Gämse", "GAEMSE" and "gamse" to the same text, and drops spaces and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[^a-z0-9]/g, '')
    .replace(/([aou])e+/g, '$1');
}
