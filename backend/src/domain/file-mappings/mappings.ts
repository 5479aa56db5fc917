import {
  type FileMapping,
  mappedValueOf,
  namedColumnOf,
  type SavedMapping,
} from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { found, refuse } from '@/lib/errors';

type Given = Partial<FileMapping> & { mapping?: string };

export async function listMappings(db: Db): Promise<SavedMapping[]> {
  const rows = await db.selectFrom('fileMappings').selectAll().orderBy('name').execute();
  return rows.map(({ mapping, ...row }) => ({ ...mapping, ...row }));
}

export async function saveMapping(
  { db, clock }: Context,
  name: string,
  mapping: FileMapping,
): Promise<SavedMapping> {
  const values = { mapping, savedAt: clock.now().toISOString() };
  await db
    .insertInto('fileMappings')
    .values({ name, ...values })
    .onConflict((conflict) => conflict.column('name').doUpdateSet(values))
    .execute();
  return { ...mapping, name, savedAt: values.savedAt };
}

export async function removeMapping(db: Db, name: string): Promise<void> {
  found(await db.deleteFrom('fileMappings').where('name', '=', name).returning('name').executeTakeFirst());
}

/** The saved mapping that a call names, if any, with what the call itself says laid over it. */
export async function mappingOf(db: Db, given: Given): Promise<FileMapping> {
  const saved = given.mapping === undefined ? undefined : await savedAs(db, given.mapping);
  const { column = [], value = [], ignore = [] } = given;
  const headingOf = (text: string): string | undefined => namedColumnOf(text)?.heading;
  const wordOf = (text: string): string => `${mappedValueOf(text)?.column}:${mappedValueOf(text)?.word}`;
  const savedColumns = saved?.column.filter((text) => !ignore.includes(headingOf(text) ?? ''));
  return {
    column: overlaid(savedColumns, column, (text) => namedColumnOf(text)?.column),
    value: overlaid(saved?.value, value, wordOf),
    ignore: overlaid(saved?.ignore, ignore, (heading) => heading).filter(
      (heading) => !column.map(headingOf).includes(heading),
    ),
    dates: given.dates ?? saved?.dates,
    totals: given.totals ?? saved?.totals,
    mid: given.mid ?? saved?.mid,
    method: given.method ?? saved?.method,
    refunds: given.refunds ?? saved?.refunds,
  };
}

async function savedAs(db: Db, name: string): Promise<FileMapping> {
  const row = await db
    .selectFrom('fileMappings')
    .select('mapping')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.mapping ?? refuse('unknown_mapping', { name });
}

function overlaid(saved: string[] = [], given: string[], subjectOf: (text: string) => unknown): string[] {
  const subjects = given.map(subjectOf);
  return [...saved.filter((text) => !subjects.includes(subjectOf(text))), ...given];
}
