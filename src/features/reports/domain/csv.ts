import Papa from 'papaparse';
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
  const isSemicolon = csvFormat === 'semicolon';
  const encoders = {
    code: (value: string) => value,
    // Papa's own guard would also turn a loss into text.
    text: (value: string) =>
      STARTS_A_FORMULA.test(value) ? `'${value}` : value,
    number: (value: string) => (isSemicolon ? value.replace('.', ',') : value),
  };
  const unparse = (cells: string[][]) =>
    cells.length === 0
      ? ''
      : Papa.unparse(cells, {
          delimiter: isSemicolon ? ';' : ',',
          newline: LINE_END,
        }) + LINE_END;

  return {
    header: BYTE_ORDER_MARK + unparse([columns.map(column => column.name)]),
    write: rows =>
      unparse(
        rows.map(row =>
          columns.map(({ kind, cellOf }) => encoders[kind](cellOf(row) ?? '')),
        ),
      ),
  };
}
