import Papa from 'papaparse';
import type { Cell, Sheet, SheetRow } from '../cells';
import { unreadable } from '../problems';
import { readBytes } from '../scratch';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 128 * 1024;
const MAX_ROW_LENGTH = 1024 * 1024;
const ROWS_TO_FIND_DELIMITER = 200;

const NOT_UTF8 =
  'The file is neither UTF-8 text nor an XLSX workbook. In Excel, use Save As and choose "CSV UTF-8" or "Excel Workbook".';
const BROKEN_QUOTE =
  'A quoted value is not closed properly. Put the whole value in quotes, and double each quote inside it.';

/** `countHeadings` says how many of a row's cells are known headings. The separator that gives most is the file's. */
export function csvSheet(fd: number, countHeadings: (cells: Cell[]) => number): Sheet {
  return { isDelimited: true, read: async (onRow) => readRows(fd, countHeadings, onRow) };
}

function readRows(
  fd: number,
  countHeadings: (cells: Cell[]) => number,
  onRow: (row: SheetRow) => void,
): void {
  let delimiter: string | undefined;
  let unfinished = '';
  let number = 0;
  for (const lines of wholeLines(fd)) {
    const text = unfinished + lines;
    delimiter ??= findDelimiter(text, countHeadings);
    const { data, errors, meta } = parse(text, { delimiter });
    const brokenIndex = errors[0]?.row;
    data.forEach((cells, index) => {
      if (index === brokenIndex) throw unreadable(BROKEN_QUOTE, { row: number + 1 });
      onRow({ number: ++number, cells });
    });
    // Only a quoted value with a line break in it runs on into the next chunk.
    unfinished = text.slice(meta.cursor);
    if (unfinished.length > MAX_ROW_LENGTH) break;
  }
  if (unfinished) throw unreadable(BROKEN_QUOTE, { row: number + 1 });
}

function parse(text: string, config: { delimiter: string; preview?: number }): Papa.ParseResult<string[]> {
  const leaveUnfinishedRow = true;
  return new Papa.Parser({ ...config, newline: '\n' }).parse(text, 0, leaveUnfinishedRow);
}

function findDelimiter(text: string, countHeadings: (cells: Cell[]) => number): string {
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(0, ...parse(text, { delimiter, preview: ROWS_TO_FIND_DELIMITER }).data.map(countHeadings)),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** The file's text in pieces that end with a line, every kind of line ending made `\n`. */
function* wholeLines(fd: number): Generator<string> {
  let rest = '';
  for (const chunk of decoded(fd)) {
    const text = rest + chunk;
    // A final \r may be the first half of \r\n.
    const end = text.lastIndexOf('\n') + 1 || text.lastIndexOf('\r', text.length - 2) + 1;
    rest = text.slice(end);
    if (rest.length > MAX_ROW_LENGTH) throw unreadable('A line is longer than 1 MB, which no table has.');
    if (end > 0) yield text.slice(0, end).replace(/\r\n?/g, '\n');
  }
  if (rest) yield `${rest.replace(/\r$/, '')}\n`;
}

function* decoded(fd: number): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let position = 0, isLast = false; !isLast; position += CHUNK_BYTES) {
    const bytes = readBytes(fd, { position, length: CHUNK_BYTES });
    isLast = bytes.length < CHUNK_BYTES;
    if (bytes.includes(0)) throw unreadable(NOT_UTF8);
    let text;
    try {
      text = decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw unreadable(NOT_UTF8);
    }
    yield text;
  }
}
