const MAX_TEXT_LENGTH = 16 * 1024;

/** Those of an HTML table after `readHtml`, of CSV, and of a table drawn in text. */
const CELL_DELIMITERS = ['\t', ';', '|', ','];

function splitCells(line: string, delimiter: string): string[] {
  return line.split(delimiter).map((cell) => cell.trim());
}

/** Returns "label: value" lines if `header` and `row` are the head and first row of a table. */
function pairTableCells(header: string, row = ''): string[] {
  const delimiter = CELL_DELIMITERS.find((candidate) => header.includes(candidate)) ?? '\t';
  const labels = splitCells(header, delimiter);
  const values = splitCells(row, delimiter);
  const isHeader = labels.length > 1 && labels.length === values.length && !/\d|:/.test(header);
  // In a table of two columns, a first cell without a digit is a label of its own.
  if (!isHeader || (labels.length === 2 && !/\d/.test(values[0] ?? ''))) {
    return [];
  }
  return labels.map((label, index) => `${label}: ${values[index]}`);
}

/**
 * Reduces the spellings that the patterns must know: lower case, "℃" as "°c", one kind of minus, single
 * spaces, no quote marks of a reply, and tables as labelled lines. The length limit bounds all later work.
 */
export function normalizeText(text: string): string {
  const lines = text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]|\bminus (?=\d)/g, '-')
    .replaceAll('*', '')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^[> ]+/, ''))
    .filter((line) => line.trim());
  return lines
    .flatMap((line, index) => [...pairTableCells(line, lines[index + 1]), line])
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .join('\n');
}
