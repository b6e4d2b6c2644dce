import { CsvError, parse, type Options } from 'csv-parse/sync';
import { OperatorError } from '../../platform/operator-error';

const DELIMITERS = [',', ';', '\t'];
const MAX_ROWS_ABOVE_HEADER = 10;

export interface CsvRow {
  /** As a spreadsheet numbers it, empty rows included. */
  rowNumber: number;
  /** Has a key for every column of the file. */
  cells: Record<string, string>;
}

export interface CsvColumns {
  known: string[];
  required: string[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize('NFC');
  } catch {
    throw new OperatorError('The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.');
  }
}

function parseRecords(
  text: string,
  options: Pick<Options, 'delimiter' | 'skip_records_with_error'>,
): string[][] {
  try {
    const records = parse(text, {
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,

      trim: options.delimiter !== '\t',
    });
    return records.map((record) => record.map((cell) => cell.trim()));
  } catch (error) {
    throw error instanceof CsvError
      ? new OperatorError(`The file is not valid CSV. ${error.message}`)
      : error;
  }
}

function locateHeader(
  text: string,
  required: string[],
): { delimiter: string; index: number; names: string[] } {
  const firstLines = text.split(/\r\n?|\n/, MAX_ROWS_ABOVE_HEADER + 1);
  for (const delimiter of DELIMITERS) {
    for (const [index, line] of firstLines.entries()) {
      // With the wrong delimiter, a line that has quotes does not parse.
      const [record = []] = parseRecords(line, { delimiter, skip_records_with_error: true });
      const names = record.map((cell) => cell.toLowerCase().replace(/[\s-]+/g, '_'));
      if (required.every((name) => names.includes(name))) return { delimiter, index, names };
    }
  }
  throw new OperatorError(`No header row has the required columns: ${required.join(', ')}.`);
}

function validateHeader(names: string[], known: string[]): void {
  for (const [index, name] of names.entries()) {
    if (name && !known.includes(name)) {
      throw new OperatorError(`Unknown column "${name}". The columns are: ${known.join(', ')}.`);
    }
    if (name && names.indexOf(name) !== index) {
      throw new OperatorError(`The column "${name}" appears twice.`);
    }
  }
}

export function readCsv(bytes: Uint8Array, columns: CsvColumns): CsvRow[] {
  const text = decodeText(bytes);
  const { delimiter, index: headerIndex, names } = locateHeader(text, columns.required);
  validateHeader(names, columns.known);
  return parseRecords(text, { delimiter }).flatMap((record, index) => {
    if (index <= headerIndex || record.every((cell) => cell === '')) return [];
    // Reading absent cells as empty would erase what is stored.
    const missingName = names.slice(record.length).find(Boolean);
    if (missingName) {
      throw new OperatorError(
        `Row ${index + 1}, column ${missingName}: the row ends before this column.`,
      );
    }
    const strayIndex = record.findIndex((cell, cellIndex) => cell !== '' && !names[cellIndex]);
    if (strayIndex >= 0) {
      throw new OperatorError(
        `Row ${index + 1}, column ${strayIndex + 1}: a value has no header. Put quotes around values that contain "${delimiter}".`,
      );
    }
    return [
      {
        rowNumber: index + 1,
        cells: Object.fromEntries(names.map((name, cellIndex) => [name, record[cellIndex] ?? ''])),
      },
    ];
  });
}
