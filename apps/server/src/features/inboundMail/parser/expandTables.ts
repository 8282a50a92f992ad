/** Those of an HTML table after `readHtml`, of CSV, of a table drawn in text, and of aligned columns. */
const CELL_DELIMITERS = ['\t', ';', '|', ',', / {2,}/];

/** The last resort. It keeps "75 %" together. */
const WORD_DELIMITER = / (?![%°])/;

/** Two of these tell the columns of "battery signal" from the one label "battery level". */
const COLUMN_LABEL_PATTERN = /^(?:bat|akku|signal|empfang|csq|sd|temp)/i;

/** The line between the rows of a Markdown or ASCII table. */
const RULE_PATTERN = /^[-=+|:_\s\u2500-\u257f]*$/;

function splitCells(line: string, delimiter: string | RegExp): string[] {
  // Only tabs delimit empty cells at the ends of a line.
  return (delimiter === '\t' ? line : line.trim()).split(delimiter).map((cell) => cell.trim());
}

function hasDigit(text = ''): boolean {
  return /\d/.test(text);
}

/** Returns "label: value" lines if `header` and `row` are the head and first row of a table. */
function pairCells(header: string, row = ''): string[] {
  if (hasDigit(header) || header.includes(':')) {
    return [];
  }
  const delimiter =
    CELL_DELIMITERS.find((candidate) => splitCells(header, candidate).length > 1) ?? WORD_DELIMITER;
  const labels = splitCells(header, delimiter);
  const values = splitCells(row, delimiter);
  const hasColumns = labels.length > 1 && labels.length === values.length;
  // In a table of two columns, a first cell without a digit is a label of its own.
  const hasLabelColumn = labels.length === 2 && !hasDigit(values[0]);
  const labelCount = labels.filter((label) => COLUMN_LABEL_PATTERN.test(label)).length;
  const isProse = delimiter === WORD_DELIMITER && (labelCount < 2 || !values.every(hasDigit));
  if (!hasColumns || hasLabelColumn || isProse) {
    return [];
  }
  // The semicolon keeps a label or value from being read together with the next line.
  return labels.map((label, index) => `${label}: ${values[index]};`);
}

function removeBorders(line: string): string {
  const row = line.replace(/[│┃║]/g, '|');
  const trimmedRow = row.trim();
  return trimmedRow.startsWith('|') && trimmedRow.endsWith('|') ? trimmedRow.slice(1, -1) : row;
}

/** Removes rules and borders, and states the first row of each table as "label: value" lines. */
export function expandTables(lines: string[]): string[] {
  const rows = lines.filter((line) => !RULE_PATTERN.test(line)).map(removeBorders);
  // The pairs follow the header, so that its last label does not stand before the row's first value.
  return rows.flatMap((row, index) => [row, ...pairCells(row, rows[index + 1])]);
}
