/** Writes RFC 4180 CSV for spreadsheets. */

export type CsvCell = string | number | null;

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Locales whose list separator is `;` start a cell after it, even between quotes.
const FORMULA_START_PATTERN = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;
const NUMERIC_PATTERN = /^(?:true|false|[\s$€£(.]*\d[\d\s.,:/%e)+-]*)$/i;

/** Prefixes an apostrophe to user-entered text that would be evaluated or converted. */
export function escapeSpreadsheetText(text: string): string {
  return NUMERIC_PATTERN.test(text)
    ? `'${text}`
    : text.replace(FORMULA_START_PATTERN, "$1'");
}

function formatCell(cell: CsvCell): string {
  return typeof cell === 'string'
    ? `"${cell.replace(/"/g, '""')}"`
    : String(cell ?? '');
}

export function formatCsv(rows: CsvCell[][]): string {
  const lines = rows.map(row => `${row.map(formatCell).join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
