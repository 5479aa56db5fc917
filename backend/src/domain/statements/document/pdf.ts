import { createRequire } from 'node:module';
import { formatNumber, type Language } from '@merchant-payments/core';
import pdfmake from 'pdfmake';
import type { Content, CustomTableLayout, TableCell, TFontDictionary } from 'pdfmake/interfaces';
import {
  type Appendix,
  type Line,
  type StatementDocument,
  type TableColumn,
  type Value,
  writtenDay,
} from './document';

// The Roboto that comes in pdfmake's package has every Vietnamese letter, the dong sign and digits of one width.
const FONTS = createRequire(import.meta.url)('pdfmake/fonts/Roboto.js') as TFontDictionary;
const FONT_FILES = Object.values(FONTS).flatMap((family) => Object.values(family));
pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => FONT_FILES.includes(path));

const [GREY, RULE, TINT] = ['#555555', '#B5B5B5', '#F0F1F3'];
const MARGIN = 42;
const LANDSCAPE_WIDTH = 842 - 2 * MARGIN;
const CELL_PADDING = 3;
const ROOM_TO_SIGN = 70;

const RULED: CustomTableLayout = {
  hLineWidth: () => 0.4,
  vLineWidth: () => 0,
  hLineColor: () => RULE,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 2.5,
  paddingBottom: () => 2.5,
};

/** Keyboards send some accents as marks of their own, which the font places badly, and it has no tab. */
const printable = (text: string): string => text.normalize().replace(/\r\n?/g, '\n').replaceAll('\t', ' ');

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
        ...notes.map((note) => ({ text: printable(note), fontSize: 9, marginBottom: 2 })),
        { columns: signing, alignment: 'center', marginTop: 16 },
      ],
    },
  ];
}

function cellOf(
  value: Value,
  { kind }: TableColumn,
  language: Language,
): { text: string; alignment: 'left' | 'right' } {
  const alignment = kind === 'money' ? 'right' : 'left';
  if (typeof value === 'number') return { text: formatNumber(value, language), alignment };
  return { text: kind === 'day' ? writtenDay(value ?? '') : printable(value ?? ''), alignment };
}

function tableOf({ columns, rows, total }: Appendix, language: Language): Content {
  const room = LANDSCAPE_WIDTH - columns.length * 2 * CELL_PADDING;
  const characters = columns.reduce((sum, { width }) => sum + width, 0);
  const rowOf = (values: Value[], style?: string): TableCell[] =>
    columns.map((column, index) => ({ ...cellOf(values[index] ?? null, column, language), style }));
  return {
    fontSize: 8,
    layout: RULED,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ width }) => (room * width) / characters),
      body: [
        rowOf(
          columns.map(({ heading }) => heading),
          'head',
        ),
        ...rows.map((values) => rowOf(values)),
        ...(total ? [rowOf(total, 'head')] : []),
      ],
    },
  };
}

function appendixOf(appendix: Appendix, isFirst: boolean, language: Language): Content[] {
  const { title, rows, note } = appendix;
  const start = isFirst
    ? ({ pageBreak: 'before', pageOrientation: 'landscape' } as const)
    : { marginTop: 16 };
  return [
    { text: title, bold: true, marginBottom: 4, headlineLevel: 1, ...start },
    ...(rows.length > 0 ? [tableOf(appendix, language)] : []),
    ...(note ? [{ text: note, fontSize: 8, marginTop: 3 }] : []),
  ];
}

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
        ...appendices.flatMap((appendix, index) => appendixOf(appendix, index === 0, language)),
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
