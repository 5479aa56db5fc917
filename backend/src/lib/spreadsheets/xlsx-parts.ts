import { DAY_MS } from '@merchant-payments/core';
import type { Cell, Column } from './sheet';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** A spreadsheet counts days from here, and a time of day is a fraction of one. */
const DAY_ZERO_MS = Date.parse('1899-12-30');

/** Places in `cellXfs` below. */
const STYLE = { number: 1, day: 2, time: 3, header: 4, numberHeader: 5 };

const STYLES = `${DECLARATION}<styleSheet xmlns="${MAIN}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="dd\\/mm\\/yyyy"/><numFmt numFmtId="165" formatCode="hh:mm:ss"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="3" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1"><alignment horizontal="right"/></xf>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// The format writes what XML cannot hold as _x000D_, so text that already looks like that is escaped too.
const UNSAFE = /[&<>\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)|[^\t\n -\uffff]/g;

function escaped(text: string): string {
  return text.replace(
    UNSAFE,
    (found) => ENTITIES[found] ?? `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export const SHARED_STRINGS_PATH = 'sharedStrings.xml';
export const SHARED_STRINGS_END = '</sst>';

export function sharedStringsStart(count: number): string {
  return `${DECLARATION}<sst xmlns="${MAIN}" uniqueCount="${count}">`;
}

export function stringItem(text: string): string {
  const keepSpaces = text.trim() === text ? '' : ' xml:space="preserve"';
  return `<si><t${keepSpaces}>${escaped(text)}</t></si>`;
}

/** Gives a text's place among the shared strings. */
type PlaceOf = (text: string) => number;

/** Gives a function that writes the rest of a cell, after its address. */
function cellWriter({ kind, words }: Column, placeOf: PlaceOf): (cell: NonNullable<Cell>) => string {
  switch (kind) {
    case 'text':
    case 'word':
      return (cell) => `t="s"><v>${placeOf(words?.[cell] ?? String(cell))}</v></c>`;
    case 'number':
      return (cell) => `s="${STYLE.number}"><v>${cell}</v></c>`;
    case 'day':
      return (cell) => `s="${STYLE.day}"><v>${(Date.parse(String(cell)) - DAY_ZERO_MS) / DAY_MS}</v></c>`;
    case 'time':
      return (cell) => `s="${STYLE.time}"><v>${Date.parse(`1970-01-01T${cell}Z`) / DAY_MS}</v></c>`;
  }
}

function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

/** Gives a function that writes one row. Rows are numbered from 1. */
export function rowWriter(
  columns: Column[],
  stringsOfColumn: () => PlaceOf,
): (cells: Cell[], rowNumber: number) => string {
  const writers = columns.map((column, index) => ({
    start: `<c r="${columnLetters(index)}`,
    rest: rememberingLast(cellWriter(column, stringsOfColumn())),
  }));
  return (cells, rowNumber) => {
    const addressEnd = `${rowNumber}" `;
    let xml = `<row r="${rowNumber}">`;
    writers.forEach(({ start, rest }, index) => {
      const cell = cells[index] ?? null;
      if (cell !== null) xml += start + addressEnd + rest(cell);
    });
    return `${xml}</row>`;
  };
}

/** Most cells repeat the one above them. */
function rememberingLast<Value>(write: (value: Value) => string): (value: Value) => string {
  let lastValue: Value | undefined;
  let lastXml = '';
  return (value) => {
    if (value !== lastValue) [lastValue, lastXml] = [value, write(value)];
    return lastXml;
  };
}

/** Column widths and a bold header row that stays in view. */
export function worksheetStart(columns: Column[], placeOf: PlaceOf): string {
  const widths = columns.map(
    ({ heading, width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${Math.max(width, heading.length + 2)}" customWidth="1"/>`,
  );
  const header = columns.map(({ heading, kind }, index) => {
    const style = kind === 'number' ? STYLE.numberHeader : STYLE.header;
    return `<c r="${columnLetters(index)}1" s="${style}" t="s"><v>${placeOf(heading)}</v></c>`;
  });
  return (
    `${DECLARATION}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">` +
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
    `<cols>${widths.join('')}</cols><sheetData><row r="1">${header.join('')}</row>`
  );
}

export const WORKSHEET_END = '</sheetData></worksheet>';

export function worksheetPath(index: number): string {
  return `worksheets/sheet${index + 1}.xml`;
}

function relationships(targets: { type: string; path: string }[]): string {
  const items = targets.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** Every part of a workbook but its worksheets and shared strings, by path. */
export function workbookParts(sheetNames: string[]): Record<string, string> {
  const parts = [
    ...sheetNames.map((_, index) => ({ type: 'worksheet', path: worksheetPath(index) })),
    { type: 'styles', path: 'styles.xml' },
    { type: 'sharedStrings', path: SHARED_STRINGS_PATH },
  ];
  const types = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${PART_TYPE}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml':
      `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
      `<Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/workbook.xml':
      `${DECLARATION}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}">` +
      `<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/styles.xml': STYLES,
  };
}
