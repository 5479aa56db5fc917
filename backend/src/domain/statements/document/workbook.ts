import type { Blob } from 'node:buffer';
import type { Stream } from 'node:stream';
import writeExcelFile, { type CellObject, type Feature, type Sheet } from 'write-excel-file/node';
import { getOrderOfSiblings, insertElementMarkupAccordingToOrderOfSiblings } from 'write-excel-file/utility';
import type { Appendix, Line, StatementDocument, TableColumn, Value } from './document';

type Row = (CellObject | null)[];
type Look = Omit<CellObject, 'value'>;

const BOLD: Look = { fontWeight: 'bold' };
const RULED: Look = { bottomBorderStyle: 'thin', bottomBorderColor: '#B5B5B5', alignVertical: 'top' };
const HEAD: Look = { ...RULED, ...BOLD, backgroundColor: '#F0F1F3' };
const LINE_LOOKS: Record<Line['role'], Look> = { term: {}, result: BOLD, memo: { fontStyle: 'italic' } };

/** The first sheet is two halves, of this many characters each. */
const HALF = 46;
const LINE_HEIGHT = 16;

const text = (value: string, look?: Look): CellObject => ({ value, type: String, wrap: true, ...look });
const money = (value: number, look?: Look): CellObject => ({ value, type: Number, format: '#,##0', ...look });

const paragraph = (value: string, look?: Look): Row => [text(value, { columnSpan: 2, ...look }), null];

/** Not every spreadsheet fits a row to its wrapped text, and none does for merged cells. */
function fitted(rows: Row[], widths: number[]): Row[] {
  const linesIn = ({ value, wrap, columnSpan = 1 }: CellObject, index: number): number =>
    wrap
      ? String(value)
          .split('\n')
          .reduce((lines, line) => lines + Math.ceil(line.length / ((widths[index] ?? 1) * columnSpan)), 0)
      : 1;
  return rows.map((cells) => {
    const height =
      LINE_HEIGHT * Math.max(1, ...cells.map((cell, index) => (cell ? linesIn(cell, index) : 1)));
    return cells.map((cell) => cell && { height, ...cell });
  });
}

function firstSheet({
  name,
  masthead,
  title,
  subtitles,
  parties,
  sums,
  conclusion,
  notes,
  signatures,
}: StatementDocument): Sheet<Buffer> {
  const data: Row[] = [
    ...masthead.map((line) => paragraph(line, { ...BOLD, align: 'center' })),
    [],
    paragraph(title, { ...BOLD, align: 'center', fontSize: 16, height: 24 }),
    ...subtitles.map((line) => paragraph(line, { align: 'center' })),
    [],
    parties.map(({ role }) => text(role)),
    parties.map((party) => text(party.name, { ...BOLD, alignVertical: 'top' })),
    parties.map(({ taxCode }) => text(taxCode)),
    ...sums.flatMap((sum) => [
      [],
      [text(sum.title, HEAD), text(sum.unit, { ...HEAD, align: 'right' })],
      ...sum.lines.map(({ label, amount, role }) => [
        text(label, { ...RULED, ...LINE_LOOKS[role], ...(role === 'memo' && { align: 'left', indent: 1 }) }),
        money(amount, { ...RULED, ...LINE_LOOKS[role] }),
      ]),
    ]),
    [],
    ...conclusion.map((line) => paragraph(line, BOLD)),
    ...notes.map((line) => paragraph(line)),
    [],
    signatures.map((signature) => text(signature.title, { ...BOLD, align: 'center' })),
    signatures.map(({ hint }) =>
      text(hint, { fontStyle: 'italic', align: 'center', alignVertical: 'top', height: 90 }),
    ),
  ];
  return {
    sheet: name,
    data: fitted(data, [HALF, HALF]),
    columns: [{ width: HALF }, { width: HALF }],
    showGridLines: false,
  };
}

function cellOf(value: Value, { kind }: TableColumn): CellObject {
  if (typeof value === 'number') return money(value, RULED);
  if (!value) return RULED;
  return kind === 'day'
    ? { value: new Date(value), format: 'dd/mm/yyyy', align: 'left', ...RULED }
    : text(value, RULED);
}

function appendixSheet({ name, columns, rows, total, note }: Appendix): Sheet<Buffer> {
  const data: Row[] = [
    columns.map(({ heading, kind }) =>
      text(heading, { ...HEAD, align: kind === 'money' ? 'right' : 'left' }),
    ),
    ...rows.map((values) => columns.map((column, index) => cellOf(values[index] ?? null, column))),
    ...(total
      ? [total.map((value) => (typeof value === 'number' ? money(value, HEAD) : text(value ?? '', HEAD)))]
      : []),
    ...(note ? [[text(note, { wrap: false })]] : []),
  ];
  return {
    sheet: name,
    data: fitted(
      data,
      columns.map(({ width }) => width),
    ),
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  };
}

const WORKSHEET = 'xl/worksheets/sheet{id}.xml';

function withElement(xml: string, element: string): string {
  return insertElementMarkupAccordingToOrderOfSiblings(
    xml,
    element,
    getOrderOfSiblings(WORKSHEET, 'worksheet') ?? [],
    'worksheet',
  );
}

/** Prints each sheet on A4, as wide as one page. */
const ONE_PAGE_WIDE: Feature<Stream | Buffer | Blob> = {
  files: {
    transform: {
      [WORKSHEET]: {
        transform: (xml, _options, { sheetIndex }) => {
          const setup = `<pageSetup paperSize="9" fitToHeight="0" orientation="${sheetIndex === 0 ? 'portrait' : 'landscape'}"/>`;
          return withElement(withElement(xml, '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>'), setup);
        },
      },
    },
  },
};

export const MOST_ROWS = Infinity;

export function render(document: StatementDocument): Promise<Uint8Array> {
  const sheets = [firstSheet(document), ...document.appendices.map(appendixSheet)];
  return writeExcelFile(sheets, {
    fontFamily: 'Calibri',
    fontSize: 11,
    features: [ONE_PAGE_WIDE],
  }).toBuffer();
}
