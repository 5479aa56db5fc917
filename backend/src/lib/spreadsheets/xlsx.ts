import { once } from 'node:events';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Sheet } from './sheet';
import { rowWriter, workbookParts, WORKSHEET_END, worksheetPath, worksheetStart } from './xlsx-parts';

/** The most that a spreadsheet program opens, the header included. */
const MAX_SHEET_ROWS = 1_048_576;
/** Worksheets repeat themselves so much that the fastest level already packs them about eightfold. */
const COMPRESSION_LEVEL = 1;
/** Room for the next batch to be written while the last is being compressed. */
const BUFFER_BYTES = 2 * 1024 * 1024;
/** Text is turned into bytes while it is small, which the garbage collector finds far cheaper. */
const PIECE_LENGTH = 48 * 1024;

/** Streams a workbook. A sheet with too many rows goes on in "Name 2", under the same header. */
export async function writeXlsx(sheets: Sheet[], output: Writable): Promise<void> {
  const zip = new ZipFile();
  await Promise.all([pipeline(zip.outputStream, output), addParts(zip, sheets)]);
}

async function addParts(zip: ZipFile, sheets: Sheet[]): Promise<void> {
  const names: string[] = [];
  const addWorksheet = (name: string): Writable => {
    const part = new PassThrough({ highWaterMark: BUFFER_BYTES });
    zip.addReadStream(part, `xl/${worksheetPath(names.length)}`, { compressionLevel: COMPRESSION_LEVEL });
    names.push(name);
    return part;
  };
  for (const sheet of sheets) await addSheet(sheet, addWorksheet);
  for (const [path, xml] of Object.entries(workbookParts(names))) zip.addBuffer(Buffer.from(xml), path);
  zip.end();
}

async function addSheet(
  { name, columns, batches }: Sheet,
  addWorksheet: (name: string) => Writable,
): Promise<void> {
  const rowXml = rowWriter(columns);
  let part = addWorksheet(name);
  let partCount = 1;
  let rowCount = 1;
  let xml = worksheetStart(columns);
  for await (const rows of batches) {
    for (const cells of rows) {
      if (rowCount === MAX_SHEET_ROWS) {
        part.end(xml + WORKSHEET_END);
        part = addWorksheet(`${name} ${++partCount}`);
        rowCount = 1;
        xml = worksheetStart(columns);
      }
      xml += rowXml(cells, ++rowCount);
      if (xml.length < PIECE_LENGTH) continue;
      if (!part.write(xml)) await once(part, 'drain');
      xml = '';
    }
  }
  part.end(xml + WORKSHEET_END);
}
