import { z } from 'zod';
import { LANGUAGES } from '../language';
import { EXPORTED_LISTS, FILE_FAILURES, FILE_FORMATS } from '../recon-files';
import { defineCalls } from './contract';
import { count, day, flag, id, idParams, pageOf, paging, period, scope, time, validPeriod } from './fields';
import { listing } from './listings';

export const reconFile = z.object({
  id,
  unitId: id,
  branchId: id.nullable(),
  from: day,
  to: day,
  format: z.enum(FILE_FORMATS),
  /** The list that it exports. Null for a reconciliation file. */
  list: z.enum(EXPORTED_LISTS).nullable(),
  status: z.enum(['queued', 'ready', 'failed']),
  url: z.string().nullable(),
  expiresAt: time.nullable(),
  /** Why a ready file has no link: its time is up, its requester may no longer see what it holds, or the disk has lost it. */
  unavailable: z.enum(['expired', 'access_ended', 'missing']).nullable(),
  failure: z.enum(FILE_FAILURES).nullable(),
  fileName: z.string(),
  sizeBytes: count.nullable(),
  requestedBy: id,
  requestedByName: z.string(),
  createdAt: time,
});
export type ReconFile = z.infer<typeof reconFile>;

const newFile = z.object({
  scope,
  format: z.enum(FILE_FORMATS),
  /** Of a workbook. A CSV's column names and codes are the same in any. */
  language: z.enum(LANGUAGES).default('en'),
});

const newReconFile = newFile.extend(period).check(validPeriod);
export type NewReconFile = z.infer<typeof newReconFile>;

export const reconFilesCalls = defineCalls({
  'POST /recon-files': {
    summary: 'Queue a reconciliation file',
    access: 'user',
    body: newReconFile,
    reply: reconFile,
  },
  'POST /exports': {
    summary:
      'Queue a file of all rows that a list shows under its filters. It is then one of the /recon-files',
    access: 'user',
    body: newFile.extend({ listing }),
    reply: reconFile,
  },
  'GET /recon-files': {
    summary:
      'Files whose contents the user may see. `links=false` leaves out the links, for a list that is cached',
    access: 'user',
    query: z.object({ scope, links: flag.default(true), ...paging }),
    reply: pageOf(reconFile),
  },
  'GET /recon-files/:id': {
    summary: 'A file, with its link if it has one',
    access: 'user',
    params: idParams,
    reply: reconFile,
  },
  'GET /recon-files/:id/download': {
    summary: 'The signed link of a file',
    access: 'public',
    params: idParams,
    query: z.object({ session: z.guid(), signature: z.hash('sha256') }),
  },
});
