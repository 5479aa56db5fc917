import writeExcelFile, { type CellObject, type Row, type Sheet } from 'write-excel-file/node';
import type { Appendix, Line, StatementDocument, TableColumn, Value } from './document';

type Look = Omit<CellObject, 'value'>;

const BOLD: Look = { fontWeight: 'bold' };
const RULED: Look = { bottomBorderStyle: 'thin', bottomBorderColor: '#B5B5B5', alignVertical: 'top' };
const HEAD: Look = { ...RULED, ...BOLD, backgroundColor: '#F0F1F3' };
const LINE_LOOKS: Record<Line['role'], Look> = { term: {}, result: BOLD, memo: { fontStyle: 'italic' } };

/** The first sheet is two halves, of this many characters each, which fit an A4 page. */
const HALF = 40;
const LINE_HEIGHT = 15;

const text = (value: string, look?: Look): CellObject => ({ value, type: String, wrap: true, ...look });
const money = (value: number, look?: Look): CellObject => ({ value, type: Number, format: '#,##0', ...look });

/** A spreadsheet does not fit a row to the text of merged cells. */
function paragraph(value: string, look?: Look): Row {
  return [
    text(value, { columnSpan: 2, height: LINE_HEIGHT * Math.ceil(value.length / (2 * HALF)), ...look }),
    null,
  ];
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
  return { sheet: name, data, columns: [{ width: HALF }, { width: HALF }], showGridLines: false };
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
    data,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    orientation: 'landscape',
  };
}

export function render(document: StatementDocument): Promise<Uint8Array> {
  const sheets = [firstSheet(document), ...document.appendices.map(appendixSheet)];
  return writeExcelFile(sheets, { fontFamily: 'Calibri', fontSize: 11 }).toBuffer();
}
