import { posix } from 'node:path';
import { type Cell, type NumberCell, type Sheet, type SheetRow, textOf, UNCALCULATED } from '../cells';
import { foreignCurrencyIn } from '../language/units';
import { Archive, damaged } from './archive';
import { CellText, readSharedStrings } from './shared-strings';

const MAX_COLUMNS = 16_384;
const MAX_SHEET_ROW = 2 ** 31 - 1;
/** Sheets, links or styles. Excel itself stops at 65,490 styles. */
const MAX_DEFINITIONS = 100_000;
/** Those that matter here, which a workbook uses by number and does not define. */
const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%' };
const MAX_FORMAT_LENGTH = 255;
const UNIX_EPOCH_SERIAL = { from1900: 25_569, from1904: 24_107 };

type NumberFormat = Pick<NumberCell, 'paddedDigits' | 'currency'> & { isPercent?: boolean };

interface Workbook {
  archive: Archive;
  sharedString: (index: number) => string;
  formatsByStyle: (NumberFormat | undefined)[];
  unixEpochSerial: number;
}

/** The visible sheets, in their order. */
export async function xlsxSheets(fd: number, scratchFd: number, maxUnpackedBytes: number): Promise<Sheet[]> {
  const archive = await Archive.open(fd, maxUnpackedBytes);
  const workbookPath = pathOfType(await readLinks(archive, ''), 'officeDocument');
  if (!workbookPath) throw damaged('it holds no workbook');
  const links = await readLinks(archive, workbookPath);
  const { sheets, unixEpochSerial } = await readSheetList(archive, workbookPath, links);
  const workbook = {
    archive,
    unixEpochSerial,
    sharedString: await readSharedStrings(archive, pathOfType(links, 'sharedStrings'), scratchFd),
    formatsByStyle: await readFormats(archive, pathOfType(links, 'styles')),
  };
  return [...sheets].map(([path, name]) => ({
    ...(sheets.size > 1 && { name }),
    title: name,
    isDelimited: false,
    read: (onRow) => readRows(workbook, path, onRow),
  }));
}

type Links = Map<string, { type: string; path: string }>;

function pathOfType(links: Links, type: string): string | undefined {
  return [...links.values()].find((link) => link.type === type)?.path;
}

function limitDefinitions(count: number): void {
  if (count > MAX_DEFINITIONS) throw damaged('it defines too many sheets or styles');
}

async function readLinks(archive: Archive, partPath: string): Promise<Links> {
  const folder = posix.dirname(partPath);
  const links: Links = new Map();
  await archive.readXml(posix.join(folder, '_rels', `${posix.basename(partPath)}.rels`), {
    open: (name, { Id = '', Type = '', Target = '' }) => {
      if (name !== 'Relationship') return;
      links.set(Id, { type: posix.basename(Type), path: posix.resolve('/', folder, Target).slice(1) });
      limitDefinitions(links.size);
    },
  });
  return links;
}

async function readSheetList(
  archive: Archive,
  workbookPath: string,
  links: Links,
): Promise<{ sheets: Map<string, string>; unixEpochSerial: number }> {
  const sheets = new Map<string, string>();
  let unixEpochSerial = UNIX_EPOCH_SERIAL.from1900;
  await archive.readXml(workbookPath, {
    open: (name, attributes) => {
      if (name === 'workbookPr' && ['1', 'true'].includes(attributes.date1904 ?? '')) {
        unixEpochSerial = UNIX_EPOCH_SERIAL.from1904;
      }
      if (name !== 'sheet' || (attributes.state ?? 'visible') !== 'visible') return;
      const [, linkId = ''] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      const link = links.get(linkId);
      if (link?.type === 'worksheet') sheets.set(link.path, attributes.name ?? '');
    },
  });
  return { sheets, unixEpochSerial };
}

/** A reference kept as the number 140001 with the format 00000000 is, to whoever made the file, 00140001. */
function formatOf(code: string): NumberFormat {
  const [ofPositives = ''] = code.split(';');
  // [$-409] is only a language, and [$€-407] a currency.
  const shown = ofPositives
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ')
    .replace(/\[[^\]]*\]|[_*].|[\\"]/g, ' ')
    .trim();
  return {
    paddedDigits: /^0{2,100}$/.test(shown) ? shown.length : 0,
    isPercent: code.replace(/"[^"]*"|\\./g, '').includes('%'),
    currency: foreignCurrencyIn(shown.replace(/[#0]/g, ' ')),
  };
}

async function readFormats(
  archive: Archive,
  stylesPath: string | undefined,
): Promise<Workbook['formatsByStyle']> {
  const formats = new Map(Object.entries(BUILT_IN_FORMATS).map(([id, code]) => [id, formatOf(code)]));
  const byStyle: Workbook['formatsByStyle'] = [];
  let isInCellStyles = false;
  if (!stylesPath) return byStyle;
  await archive.readXml(stylesPath, {
    open: (name, { numFmtId = '', formatCode = '' }) => {
      if (name === 'numFmt') formats.set(numFmtId, formatOf(formatCode.slice(0, MAX_FORMAT_LENGTH)));
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles) byStyle.push(formats.get(numFmtId));
      limitDefinitions(formats.size + byStyle.length);
    },
    close: (name) => {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  });
  return byStyle;
}

function readRows(workbook: Workbook, path: string, onRow: (row: SheetRow) => void): Promise<void> {
  const text = new CellText();
  let row: SheetRow = { number: 0, cells: [] };
  let columnIndex = -1;
  let isFormula = false;
  let cellAttributes: Record<string, string> = {};
  return workbook.archive.readXml(path, {
    open: (name, attributes) => {
      text.enter(name);
      if (name === 'row') {
        row = { number: Number(attributes.r ?? row.number + 1), cells: [] };
        if (!Number.isInteger(row.number) || row.number < 1 || row.number > MAX_SHEET_ROW) {
          throw damaged('a row has no proper number');
        }
        columnIndex = -1;
      } else if (name === 'f') {
        isFormula = true;
      } else if (name === 'c') {
        isFormula = false;
        cellAttributes = attributes;
        columnIndex = attributes.r ? columnIndexOf(attributes.r) : columnIndex + 1;
        if (columnIndex < 0 || columnIndex >= MAX_COLUMNS) throw damaged('a cell lies outside the sheet');
      }
    },
    text: (part) => text.add(part),
    close: (name) => {
      text.leave(name);
      if (name === 'row') onRow(row);
      if (name !== 'c') return;
      const content = text.take();
      // An empty text is a result like any other.
      const isUncalculated = isFormula && (content === '0' || (content === '' && cellAttributes.t !== 'str'));
      if (isUncalculated) row.cells[columnIndex] = UNCALCULATED;
      else if (content) row.cells[columnIndex] = toCell(workbook, content, cellAttributes);
    },
  });
}

/** 0 for A7, 27 for AB7. */
function columnIndexOf(address: string): number {
  const beforeA = 'A'.charCodeAt(0) - 1;
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > beforeA; at++)
    column = column * 26 + address.charCodeAt(at) - beforeA;
  return column - 1;
}

function toCell(
  workbook: Workbook,
  content: string,
  { t: type = 'n', s: style }: Record<string, string>,
): Cell {
  if (type === 's') return workbook.sharedString(Number(content));
  if (type === 'b') return content === '1' ? 'TRUE' : 'FALSE';
  const value = Number(content);
  if (type !== 'n' || !Number.isFinite(value)) return content;
  const { paddedDigits = 0, currency, isPercent } = workbook.formatsByStyle[Number(style ?? 0)] ?? {};
  const cell = { value, paddedDigits, currency, unixEpochSerial: workbook.unixEpochSerial };
  // What was typed as 1.65% is kept as 0.0165.
  return isPercent ? `${textOf({ ...cell, value: 100 * value })}%` : cell;
}
