// Reads a recorded drive: a CSV file with one position fix a row.
import { positionFixSchema, type PositionFix } from '@throughline/shared';
import { parse, type Info } from 'csv-parse/sync';

const COLUMNS = [
  'timestampMs',
  'lat',
  'lon',
  'accuracyM',
  'speedMps',
  'headingDeg',
] as const;
const OPTIONAL_COLUMNS: readonly string[] = ['speedMps', 'headingDeg'];
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** The replay runs a tick for each second, so it refuses a longer gap. */
const MAX_GAP_MS = 24 * 60 * 60 * 1000;

interface Row {
  record: string[];
  info: Info;
}

/** Throws an error that names the line of the first malformed row. */
export function parseTrace(csv: Buffer | string): PositionFix[] {
  const [header, ...rows] = parse(csv, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    comment: '#',
    comment_no_infix: true,
    info: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  }) as unknown as Row[];
  const columnIndexes = findColumnIndexes(header);

  const fixes: PositionFix[] = [];
  for (const { record, info } of rows) {
    if (record.length !== header!.record.length) {
      throw createLineError(
        info.lines,
        `expected ${header!.record.length} fields, received ${record.length}`
      );
    }
    const fix = parseFix(
      columnIndexes.map(index => record[index]!),
      info.lines
    );
    const gapMs = Math.abs(fix.timestampMs - (fixes.at(-1) ?? fix).timestampMs);
    if (gapMs > MAX_GAP_MS) {
      throw createLineError(
        info.lines,
        `timestampMs must be within ${MAX_GAP_MS} ms of the previous row, received a gap of ${gapMs} ms`
      );
    }
    fixes.push(fix);
  }
  if (fixes.length === 0)
    throw createLineError(
      header!.info.lines + 1,
      'expected at least one fix after the header'
    );
  return fixes;
}

function findColumnIndexes(header: Row | undefined): number[] {
  const names = header?.record.map(name => name.trim().toLowerCase()) ?? [];
  return COLUMNS.map(column => {
    const index = names.indexOf(column.toLowerCase());
    if (index >= 0) return index;
    throw createLineError(
      header?.info.lines ?? 1,
      `expected the header ${COLUMNS.join(',')}, but ${column} is missing`
    );
  });
}

function parseFix(fields: string[], lineNumber: number): PositionFix {
  const entries = COLUMNS.map((column, index) => {
    const text = fields[index]!.trim();
    if (text === '' && OPTIONAL_COLUMNS.includes(column)) return [column, null];
    if (NUMBER_PATTERN.test(text)) return [column, Number(text)];
    throw createLineError(
      lineNumber,
      `${column} must be a number such as 12.5, received ${JSON.stringify(text)}`
    );
  });
  const result = positionFixSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw createLineError(
    lineNumber,
    `${String(path[0])} is out of range (${message})`
  );
}

function createLineError(lineNumber: number, message: string): Error {
  return new Error(`line ${lineNumber}: ${message}`);
}
