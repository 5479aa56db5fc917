import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { DAY_MS, type Period } from '@merchant-payments/core';
import type { BankFile, BankFileResult, FileMapping, Page, ParsedInput } from '@merchant-payments/core/api';
import { type Selectable, sql } from 'kysely';
import { mappingOf } from '@/domain/file-mappings/mappings';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';
import type { Tables } from '@/lib/database/tables';
import { found } from '@/lib/errors';
import { type UploadedTable, withUploadedTable } from '@/lib/file-reader/upload';
import type { BankBatch } from './bank-file.worker';

export const CHECK_JOB = 'auto-check';

const PARALLEL_INSERTS = 2;
/** From this size a file changes which plan is best for the check, so the planner has to hear of it. */
const ROWS_WORTH_ANALYZING = 50_000;

type Coverage = Period & Pick<FileMapping, 'mid' | 'method' | 'refunds'> & { name?: string };
type FileRow = Selectable<Tables['bankFiles']>;

function toBankFile(file: FileRow): BankFile {
  const loadedStatus = file.counted ? 'checked' : 'loaded';
  const status = file.withdrawnAt ? 'withdrawn' : file.loadedAt ? loadedStatus : 'loading';
  return { ...file, from: file.fromDay, to: file.toDay, rows: file.rowCount, status };
}

export async function loadBankFile(
  context: Context,
  body: Readable,
  { from, to, name, dryRun, ...given }: ParsedInput<'POST /provider/bank-files'>['query'],
): Promise<BankFileResult> {
  const mapping = await mappingOf(context.db, given);
  const covers = from && to ? { from, to } : undefined;
  const reader = new URL('./bank-file.worker.js', import.meta.url);
  const upload = { body, reader, mapping, covers, dataDir: context.config.DATA_DIR };
  return withUploadedTable(upload, async (table: UploadedTable<BankBatch>): Promise<BankFileResult> => {
    const reply = { ...table.reading, mapping };
    if (dryRun || !covers)
      return { ...reply, dryRun: true, references: await knownReferences(context.db, table) };
    const file = await store(context, { ...mapping, ...covers, name }, table);
    context.jobs.wake(CHECK_JOB);
    return { ...reply, ...toBankFile(file), dryRun: false };
  });
}

/** The first batch is enough to show whether the right column was taken for the reference. */
async function knownReferences(
  db: Db,
  table: UploadedTable<BankBatch>,
): Promise<{ tried: number; known: number }> {
  for await (const { size, gatewayRef } of table.batches) {
    const { rows } = await sql<{ known: number }>`
      select count(*)::integer as known from unnest(${gatewayRef}::text[]) as given (reference)
      where exists (select from payments where gateway_ref = reference)`.execute(db);
    return { tried: size, known: rows[0]?.known ?? 0 };
  }
  return { tried: 0, known: 0 };
}

/** The rows go in by many short statements, and count for nothing until the last one marks the file loaded. */
async function store(
  { db, clock }: Context,
  coverage: Coverage,
  table: UploadedTable<BankBatch>,
): Promise<FileRow> {
  const { number } = await db
    .insertInto('bankFiles')
    .values({
      id: randomUUID(),
      name: coverage.name,
      fromDay: coverage.from,
      toDay: coverage.to,
      mid: coverage.mid,
      methods: coverage.method,
      listsRefunds: coverage.refunds ?? false,
      columns: table.reading.columns,
      createdAt: clock.now(),
    })
    .returning('number')
    .executeTakeFirstOrThrow();
  const insertBatches = async (): Promise<void> => {
    for await (const batch of table.batches) await insertBatch(db, number, batch);
  };
  await Promise.all(Array.from({ length: PARALLEL_INSERTS }, insertBatches));
  if (table.reading.rows >= ROWS_WORTH_ANALYZING) {
    await sql`analyze (skip_locked) bank_rows (file_number, gateway_ref)`.execute(db);
  }
  return db
    .updateTable('bankFiles')
    .set({ loadedAt: clock.now() })
    .where('number', '=', number)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function insertBatch(db: Db, fileNumber: number, batch: BankBatch): Promise<void> {
  await sql`
    insert into bank_rows (file_number, row_number, gateway_ref, amount, kind, succeeded, mid, day)
    select ${fileNumber}, unnest(${batch.rowNumber}::integer[]), unnest(${batch.gatewayRef}::text[]),
      unnest(${batch.amount}::bigint[]), unnest(${batch.kind}::text[]), unnest(${batch.succeeded}::boolean[]),
      unnest(${batch.mid}::text[]), date '1970-01-01' + unnest(${batch.daysSince1970}::integer[])
  `.execute(db);
  await db
    .updateTable('bankFiles')
    .set((row) => ({ rowCount: row('rowCount', '+', batch.size) }))
    .where('number', '=', fileNumber)
    .execute();
}

/** Removes what is left of loads that a crash or a lost connection cut short. */
export async function discardAbandonedLoads({ db, clock }: Context): Promise<void> {
  const { rows: abandoned } = await sql<{ number: number }>`
    select number from bank_files where loaded_at is null and created_at < ${clock.after(-DAY_MS)}
  `.execute(db);
  for (const { number } of abandoned) {
    await sql`
      with file as (delete from bank_files where number = ${number} and loaded_at is null returning number)
      delete from bank_rows where file_number = ${number} and exists (select from file)
    `.execute(db);
  }
}

/** Whether a file has been loaded or withdrawn since the last check. */
export async function hasUncheckedFile({ db }: Context): Promise<boolean> {
  const file = db
    .selectFrom('bankFiles')
    .select('id')
    .where(sql<boolean>`counted <> in_force`)
    .limit(1);
  return (await file.executeTakeFirst()) !== undefined;
}

export async function listBankFiles(db: Db, paging: Paging): Promise<Page<BankFile>> {
  const page = await newestFirst(db.selectFrom('bankFiles').selectAll(), paging, 'bankFiles');
  return { ...page, items: page.items.map(toBankFile) };
}

/** Withdrawing a file again is harmless. */
export async function withdrawBankFile({ db, clock, jobs }: Context, id: string): Promise<BankFile> {
  const file = await db
    .updateTable('bankFiles')
    .set({ withdrawnAt: sql`coalesce(withdrawn_at, ${clock.now()})` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  const withdrawn = toBankFile(found(file));
  jobs.wake(CHECK_JOB);
  return withdrawn;
}
