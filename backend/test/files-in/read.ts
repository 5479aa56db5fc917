import { tmpdir } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { BANK_ROW_KINDS } from '@merchant-payments/core';
import ExcelJS from 'exceljs';
import yazl from 'yazl';
import { withScratchFile } from '@/lib/file-reader/scratch';
import { readTable } from '@/lib/file-reader/table';

const BANK_FILE = { required: [], optional: [], takes: BANK_ROW_KINDS, statuses: ['success', 'failed'] };

/** "reference amount", a refund's with a minus. A rarer type, and a status and time that the file has, follow. */
function describe({ row, type, amount, status, timeMs }) {
  return [
    row.reference(type),
    type === 'refund' ? -amount : amount,
    ...(type === 'payment' || type === 'refund' ? [] : [type]),
    ...(row.has('status') || status !== 'success' ? [status] : []),
    ...(timeMs === undefined ? [] : [new Date(timeMs).toISOString()]),
  ].join(' ');
}

/** Reads a bank file. `options` are those of a mapping, and `covers` and `maxRows`. */
export function readWhole(content, { covers, maxRows = 5_000_000, ...given } = {}) {
  return withScratchFile(tmpdir(), async (file) => {
    await file.writeFile(content);
    const entries = [];
    const mapping = { column: [], value: [], ignore: [], ...given };
    const sink = { take: (entry) => entries.push(describe(entry)), restart: () => entries.splice(0) };
    const reading = await withScratchFile(tmpdir(), ({ fd: scratchFd }) =>
      readTable(
        { fd: file.fd, scratchFd, mapping, covers, maxBytes: 500 * 2 ** 20, maxRows },
        BANK_FILE,
        sink,
      ),
    );
    return { ...reading, entries };
  });
}

export async function read(content, options = {}) {
  return (await readWhole(content, options)).entries;
}

/** `sheets` gives each sheet's rows by its name. `adjust` may change the workbook before it is written. */
export async function workbook(sheets, adjust = () => undefined) {
  const book = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  adjust(book);
  return Buffer.from(await book.xlsx.writeBuffer());
}

/** The least workbook that holds this sheet, given as text or a stream, and these shared texts. */
export function workbookOfXml(sheet, texts = []) {
  const zip = new yazl.ZipFile();
  const link = (id, type, target) => `<Relationship Id="${id}" Type="urn:types/${type}" Target="${target}"/>`;
  const links = (...all) => Buffer.from(`<Relationships>${all.join('')}</Relationships>`);
  zip.addBuffer(links(link('a', 'officeDocument', 'xl/workbook.xml')), '_rels/.rels');
  zip.addBuffer(
    links(link('a', 'worksheet', '/xl/data.xml'), link('b', 'sharedStrings', 'texts.xml')),
    'xl/_rels/workbook.xml.rels',
  );
  const items = texts.map((text) => `<si><t>${text}</t></si>`).join('');
  zip.addBuffer(Buffer.from(`<sst>${items}</sst>`), 'xl/texts.xml', { compressionLevel: 1 });
  zip.addBuffer(
    Buffer.from('<workbook><sheets><sheet name="A" r:id="a"/></sheets></workbook>'),
    'xl/workbook.xml',
  );
  if (typeof sheet === 'string') zip.addBuffer(Buffer.from(sheet), 'xl/data.xml');
  else zip.addReadStream(sheet, 'xl/data.xml', { compressionLevel: 1 });
  zip.end();
  return buffer(zip.outputStream);
}
