import ExcelJS from 'exceljs';
import Papa from 'papaparse';
import { expect } from 'vitest';
import type { Person } from './merchant';

/** Requests a file, by default as CSV, and lets the job make it. */
async function made(person: Person, path: string, fields) {
  const { id } = await person.post(path, { format: 'csv', ...fields });
  await person.sandbox.run('recon-files');
  return person.get(`/recon-files/${id}`);
}

/** A reconciliation file, by default today's. */
export function makeFile(person: Person, fields = {}) {
  const { today } = person.sandbox;
  return made(person, '/recon-files', { from: today, to: today, ...fields });
}

export function exportList(person: Person, list: string, filters, fields = {}) {
  return made(person, '/exports', { listing: { list, filters }, ...fields });
}

export async function download(file): Promise<Buffer> {
  const reply = await fetch(file.url);
  expect(reply.status).toBe(200);
  return Buffer.from(await reply.arrayBuffer());
}

export function csvRecords(bytes: Buffer) {
  return Papa.parse(bytes.toString(), { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** Each sheet's rows, keyed by its header, as another library reads them. */
export async function workbookRecords(bytes: Buffer) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(bytes);
  const recordsOf = (sheet) => {
    const [, header, ...rows] = sheet.getSheetValues();
    return rows.map((cells) => Object.fromEntries(cells.flatMap((cell, index) => [[header[index], cell]])));
  };
  return Object.fromEntries(workbook.worksheets.map((sheet) => [sheet.name, recordsOf(sheet)]));
}

export const total = (records, column: string) =>
  records.reduce((sum, record) => sum + Number(record[column] ?? 0), 0);
