const MONTH = '(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])[a-z]{0,6}';

const CONVERTED_BY_EXCEL = [
  // Formulas and error values.
  /^\s*[=+\-@#＝＋－＠]/,
  // Numbers, dates and times, such as "007", "1-2", "1E5", "3 PM" or "12. Mai".
  new RegExp(`^(?=.*\\d)\\P{L}*(?:(?:e|[ap]m?|${MONTH})\\P{L}*)?$`, 'iu'),
  /^(?:true|false|wahr|falsch)$/i,
];

/** An English Excel splits the file at commas and ignores its quotes, so a cell can begin inside a name. */
const INNER_FORMULA_PATTERN = /(?<=[,\r\n][\s"]*)[=+\-@]/g;

/** Puts an apostrophe before a name that a spreadsheet would run as a formula or convert. */
export function toSpreadsheetText(name: string): string {
  const text = name.replace(INNER_FORMULA_PATTERN, "'$&");
  return CONVERTED_BY_EXCEL.some((pattern) => pattern.test(name)) ? `'${text}` : text;
}

/** Returns one path segment that Windows, macOS and Linux all accept. The CSV lists it too. */
export function toDirectoryName(name: string): string {
  const segment = name.replace(INNER_FORMULA_PATTERN, '_').replace(/[\p{Cc}/\\:*?"<>|]|^\.|[. ]$/gu, '_');
  return /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i.test(segment) ? `_${segment}` : segment;
}
