import { createRequire } from 'node:module';
import { formatNumber, type Language, writtenDay } from '@merchant-payments/core';
import pdfmake from 'pdfmake';
import type { Content, ContentText, CustomTableLayout, TableCell, TFontDictionary } from 'pdfmake/interfaces';
import { type Appendix, type Line, type StatementDocument, type TableColumn, type Value } from './document';

// The Roboto that comes in pdfmake's package has every Vietnamese letter, the dong sign and digits of one width.
const FONTS = createRequire(import.meta.url)('pdfmake/fonts/Roboto.js') as TFontDictionary;
const FONT_FILES = Object.values(FONTS).flatMap((family) => Object.values(family));
pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => FONT_FILES.includes(path));

const [GREY, RULE, TINT] = ['#555555', '#B5B5B5', '#F0F1F3'];
const MARGIN = 42;
const LANDSCAPE_WIDTH = 842 - 2 * MARGIN;
const RULE_WIDTH = 0.4;
const CELL_PADDING = 3;
const ROOM_TO_SIGN = 60;

const RULED: CustomTableLayout = {
  hLineWidth: () => RULE_WIDTH,
  vLineWidth: () => 0,
  hLineColor: () => RULE,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 2.5,
  paddingBottom: () => 2.5,
};

/** Keyboards send some accents as marks of their own, which the font places badly. */
const printable = (text: string): string => text.normalize();

function sumRow({ label, amount, role }: Line, language: Language): TableCell[] {
  const look = { bold: role === 'result', italics: role === 'memo' };
  return [
    { text: label, marginLeft: role === 'memo' ? 14 : 0, ...look },
    { text: formatNumber(amount, language), alignment: 'right', ...look },
  ];
}

function firstPage({
  masthead,
  title,
  subtitles,
  parties,
  sums,
  conclusion,
  notes,
  signatures,
  language,
}: StatementDocument): Content[] {
  const signing = signatures.map(({ title, hint }) => ({
    stack: [
      { text: title, bold: true },
      { text: hint, italics: true, marginBottom: ROOM_TO_SIGN },
    ],
  }));
  return [
    { text: masthead.join('\n'), bold: true, alignment: 'center' },
    { text: title, bold: true, fontSize: 16, alignment: 'center', margin: [0, 16, 0, 2] },
    { text: printable(subtitles.join('\n')), alignment: 'center', marginBottom: 14 },
    {
      columnGap: 16,
      columns: parties.map(({ role, name, taxCode }) => ({
        width: '48%',
        stack: [{ text: role, color: GREY }, { text: printable(name), bold: true }, printable(taxCode)],
      })),
    },
    ...sums.map(({ title, unit, lines }): Content => ({
      marginTop: 14,
      layout: RULED,
      table: {
        widths: ['*', 130],
        body: [
          [
            { text: title, style: 'head' },
            { text: unit, style: 'head', alignment: 'right' },
          ],
          ...lines.map((line) => sumRow(line, language)),
        ],
      },
    })),
    { text: conclusion.join('\n'), bold: true, margin: [0, 14, 0, 8] },
    // A signature never stands alone on a page.
    {
      unbreakable: true,
      stack: [
        ...notes.map((note) => ({ text: printable(note), fontSize: 8, marginBottom: 2 })),
        { columns: signing, alignment: 'center', marginTop: 16 },
      ],
    },
  ];
}

const alignmentOf = (kind: TableColumn['kind']): 'left' | 'right' => (kind === 'money' ? 'right' : 'left');

function cellOf(
  value: Value,
  { kind }: TableColumn,
  language: Language,
): { text: string; alignment: 'left' | 'right' } {
  const alignment = alignmentOf(kind);
  if (typeof value === 'number') return { text: formatNumber(value, language), alignment };
  return { text: kind === 'day' ? writtenDay(value ?? '') : printable(value ?? ''), alignment };
}

/** The title is a row of the table's head, so that it never ends a page alone and is repeated on the next. */
function tableOf({ title, columns, rows, total, note }: Appendix, language: Language): Content {
  const room = LANDSCAPE_WIDTH - columns.length * 2 * CELL_PADDING;
  const characters = columns.reduce((sum, { width }) => sum + width, 0);
  const across = (cell: ContentText): TableCell[] => [
    { ...cell, colSpan: columns.length },
    ...columns.slice(1).map(() => ({})),
  ];
  const rowOf = (values: Value[], style?: string): TableCell[] =>
    columns.map((column, index) => ({ ...cellOf(values[index] ?? null, column, language), style }));
  const head = [across({ text: title, bold: true, fontSize: 10 })];
  if (rows.length > 0 || total)
    head.push(
      columns.map(({ heading, kind }) => ({ text: heading, style: 'head', alignment: alignmentOf(kind) })),
    );
  const lastRuled = head.length + rows.length + (total ? 1 : 0);
  return {
    fontSize: 8,
    layout: { ...RULED, hLineWidth: (line) => (line === 0 || line > lastRuled ? 0 : RULE_WIDTH) },
    table: {
      headerRows: head.length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ width }) => (room * width) / characters),
      body: [
        ...head,
        ...rows.map((values) => rowOf(values)),
        ...(total ? [rowOf(total, 'head')] : []),
        ...(note ? [across({ text: note })] : []),
      ],
    },
  };
}

/** Of one appendix. That is about a hundred pages, and pdfmake holds all pages in memory. */
export const MOST_ROWS = 3000;

export function render(document: StatementDocument): Promise<Uint8Array> {
  const { language, footer, issuedAt, appendices } = document;
  return pdfmake
    .createPdf({
      language,
      info: { title: footer, creationDate: issuedAt },
      pageSize: 'A4',
      pageMargins: MARGIN,
      defaultStyle: { fontSize: 10, lineHeight: 1.1 },
      styles: { head: { bold: true, fillColor: TINT } },
      content: [
        ...firstPage(document),
        ...appendices.map((appendix, index): Content => ({
          stack: [tableOf(appendix, language)],
          ...(index === 0 ? { pageBreak: 'before', pageOrientation: 'landscape' } : { marginTop: 14 }),
        })),
      ],
      footer: (page, pages) => ({
        columns: [printable(footer), { text: `${page}/${pages}`, alignment: 'right', width: 60 }],
        margin: [MARGIN, 12, MARGIN, 0],
        fontSize: 8,
        color: GREY,
      }),
    })
    .getBuffer();
}
