import { tmpdir } from 'node:os';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import yazl from 'yazl';
import { withScratchFile } from '@/lib/file-reader/scratch';
import { readTable } from '@/lib/file-reader/table';
import { BANK_STATUS_WORDS } from '@/lib/file-reader/words';

/** Each entry as "reference amount", with its status and time where the file has them. */
export function read(content, source = {}) {
  return withScratchFile(tmpdir(), async (file) => {
    await file.writeFile(content);
    const entries = [];
    const columns = { required: ['reference', 'amount'], optional: ['status', 'time'] };
    const limits = { maxBytes: 500 * 2 ** 20, maxRows: 5_000_000 };
    await withScratchFile(tmpdir(), (scratch) =>
      readTable({ fd: file.fd, scratchFd: scratch.fd, named: [], ...limits, ...source }, columns, (row) => {
        const status = row.has('status') ? [row.word('status', BANK_STATUS_WORDS)] : [];
        const time = row.has('time') ? [new Date(row.timeMs()).toISOString()] : [];
        entries.push([row.reference(), row.amount(), ...status, ...time].join(' '));
      }),
    );
    return entries;
  });
}

/** `sheets` gives each sheet's rows by its name. `adjust` may change the workbook before it is written. */
export async function workbook(sheets, adjust = () => undefined) {
  const book = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  adjust(book);
  return Buffer.from(await book.xlsx.writeBuffer());
}

/** The least workbook that holds this sheet, given as text or a stream. */
export function workbookOfXml(sheet) {
  const zip = new yazl.ZipFile();
  const links = (type, target) =>
    Buffer.from(
      `<Relationships><Relationship Id="a" Type="urn:types/${type}" Target="${target}"/></Relationships>`,
    );
  zip.addBuffer(links('officeDocument', 'xl/workbook.xml'), '_rels/.rels');
  zip.addBuffer(links('worksheet', '/xl/data.xml'), 'xl/_rels/workbook.xml.rels');
  zip.addBuffer(
    Buffer.from('<workbook><sheets><sheet name="A" r:id="a"/></sheets></workbook>'),
    'xl/workbook.xml',
  );
  if (typeof sheet === 'string') zip.addBuffer(Buffer.from(sheet), 'xl/data.xml');
  else zip.addReadStream(sheet, 'xl/data.xml', { compressionLevel: 1 });
  zip.end();
  return buffer(zip.outputStream);
}
