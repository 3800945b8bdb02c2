import Papa from 'papaparse';
import { remembering } from '../../../shared/domain/collections';
import type { CsvFormat } from '../../../shared/domain/settings';

/** Without it Excel reads the file in a legacy encoding, and garbles m³. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

export interface Column<Row> {
  name: string;
  /** A code is the app's own text, such as a date, which needs no care. */
  kind: 'code' | 'text' | 'number';
  cellOf(row: Row): string | null;
}

export interface CsvWriter<Row> {
  header: string;
  write(rows: Row[]): string;
}

export function csvWriter<Row>(
  columns: Column<Row>[],
  csvFormat: CsvFormat,
): CsvWriter<Row> {
  const delimiter = csvFormat === 'semicolon' ? ';' : ',';
  // Papa's own guard against formulas misses text of several lines.
  const quote = (text: string) =>
    Papa.unparse([[STARTS_A_FORMULA.test(text) ? `'${text}` : text]], {
      delimiter,
    });

  const encoders = {
    code: (value: string) => value,
    text: remembering(quote),
    number: (value: string) =>
      delimiter === ';' ? value.replace('.', ',') : value,
  };
  const cells = columns.map(({ kind, cellOf }) => ({
    cellOf,
    encode: encoders[kind],
  }));

  const toLine = (row: Row) =>
    cells
      .map(({ cellOf, encode }) => encode(cellOf(row) ?? ''))
      .join(delimiter) + LINE_END;

  return {
    header:
      BYTE_ORDER_MARK +
      columns.map(column => column.name).join(delimiter) +
      LINE_END,
    write: rows => rows.map(toLine).join(''),
  };
}
