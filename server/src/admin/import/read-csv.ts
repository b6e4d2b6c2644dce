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

function parseRecords(text: string, options: Pick<Options, 'delimiter' | 'to'>): string[][] {
  try {
    const records = parse(text, {
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: options.delimiter !== '\t',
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
  for (const delimiter of DELIMITERS) {
    for (const [index, record] of parseRecords(text, {
      delimiter,
      to: MAX_ROWS_ABOVE_HEADER + 1,
    }).entries()) {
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
