import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { SharedStrings } from './shared-strings';
import type { Sheet } from './sheet';
import {
  rowWriter,
  SHARED_STRINGS_PATH,
  workbookParts,
  WORKSHEET_END,
  worksheetPath,
  worksheetStart,
} from './xlsx-parts';

/** The most that a spreadsheet program opens, the header included. */
const MAX_SHEET_ROWS = 1_048_576;
/** Worksheets repeat themselves so much that the fastest level already packs them about eightfold. */
const COMPRESSION_LEVEL = 1;
/** Room for the next batch to be written while the last is being compressed. */
const BUFFER_BYTES = 2 * 1024 * 1024;
/** Lets small compressed pieces gather into one write, while the next rows are being formatted. */
const FILE_BUFFER_BYTES = 1024 * 1024;
/** Text is turned into bytes while it is small, which the garbage collector finds far cheaper. */
const PIECE_LENGTH = 48 * 1024;

/** Streams a workbook. A sheet with too many rows goes on in "Name 2", under the same header. */
export async function writeXlsx(path: string, sheets: Sheet[]): Promise<void> {
  const strings = await SharedStrings.at(`${path}.strings`);
  const zip = new ZipFile();
  const file = createWriteStream(path, { mode: 0o600, flush: true, highWaterMark: FILE_BUFFER_BYTES });
  try {
    await Promise.all([pipeline(zip.outputStream, file), addParts(zip, sheets, strings)]);
  } finally {
    await strings.close();
  }
}

async function addParts(zip: ZipFile, sheets: Sheet[], strings: SharedStrings): Promise<void> {
  const addPart = (path: string): Writable => {
    const part = new PassThrough({ highWaterMark: BUFFER_BYTES });
    zip.addReadStream(part, `xl/${path}`, { compressionLevel: COMPRESSION_LEVEL });
    return part;
  };
  const names: string[] = [];
  const addWorksheet = (name: string): Writable => addPart(worksheetPath(names.push(name) - 1));
  for (const sheet of sheets) await addSheet(sheet, strings, addWorksheet);
  await pipeline(strings.xml(), addPart(SHARED_STRINGS_PATH));
  for (const [path, xml] of Object.entries(workbookParts(names))) zip.addBuffer(Buffer.from(xml), path);
  zip.end();
}

async function addSheet(
  { name, columns, batches }: Sheet,
  strings: SharedStrings,
  addWorksheet: (name: string) => Writable,
): Promise<void> {
  const rowXml = rowWriter(columns, () => strings.forColumn());
  const start = worksheetStart(columns, strings.forColumn());
  let part = addWorksheet(name);
  let partCount = 1;
  let rowCount = 1;
  let xml = start;
  for await (const rows of batches) {
    for (const cells of rows) {
      if (rowCount === MAX_SHEET_ROWS) {
        part.end(xml + WORKSHEET_END);
        part = addWorksheet(`${name} ${++partCount}`);
        rowCount = 1;
        xml = start;
      }
      xml += rowXml(cells, ++rowCount);
      if (xml.length < PIECE_LENGTH) continue;
      if (!part.write(xml)) await once(part, 'drain');
      xml = '';
    }
    await strings.saveIfLong();
  }
  part.end(xml + WORKSHEET_END);
}
