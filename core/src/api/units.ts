import { z } from 'zod';
import { PAYOUT_MODES } from '../payouts';
import { defineCalls } from './contract';
import { day, email, exactText, id, idParams, name, pageOf, paging, time } from './fields';

const payoutMode = z.enum(PAYOUT_MODES);

export const unit = z.object({
  id,
  name: z.string(),
  taxCode: z.string(),
  payoutMode,
  payoutModePending: payoutMode.nullable(),
  /** The first day of the pending mode. */
  payoutModePendingFrom: day.nullable(),
  payoutsFrom: day,
  createdAt: time,
});
export type Unit = z.infer<typeof unit>;

export const branch = z.object({
  id,
  unitId: id,
  mid: z.string(),
  name: z.string(),
  isHeadOffice: z.boolean(),
  active: z.boolean(),
  bankAccountMasked: z.string(),
});
export type Branch = z.infer<typeof branch>;

export const mid = z.string().regex(/^[\w-]{8,15}$/, 'must be 8 to 15 letters, digits, - or _');
const bankAccount = z.string().trim().pipe(exactText(6, 60));

export const unitsCalls = defineCalls({
  'GET /unit': { summary: "The user's unit", access: 'user', reply: unit },
  'PUT /unit/payout-mode': {
    summary: 'Change the payout mode from tomorrow, or withdraw a change by choosing the current mode',
    access: ['hq_admin'],
    body: z.object({ mode: payoutMode }),
    reply: unit,
  },
  'GET /branches': {
    summary: 'The branches that the user may see',
    access: 'user',
    query: z.object(paging),
    reply: pageOf(branch),
  },
  'PATCH /branches/:id': {
    summary: 'Rename a branch, or mark it active or inactive',
    access: ['hq_admin'],
    params: idParams,
    body: z.object({ name: name.optional(), active: z.boolean().optional() }),
    reply: branch,
  },
  'POST /provider/units': {
    summary: 'Add a unit and invite its first admin',
    access: 'provider',
    body: z.object({
      name,
      taxCode: z.string().trim().pipe(exactText(1, 30)),
      payoutMode,
      payoutsFrom: day.optional(),
      admin: z.object({ email, name }),
    }),
    reply: unit.extend({ inviteUrl: z.string() }),
  },
  'GET /provider/units': {
    summary: 'All units',
    access: 'provider',
    query: z.object(paging),
    reply: pageOf(unit),
  },
  'POST /provider/branches': {
    summary: 'Add a branch',
    access: 'provider',
    body: z.object({ unitId: id, mid, name, isHeadOffice: z.boolean().default(false), bankAccount }),
    reply: branch,
  },
  'GET /provider/branches': {
    summary: 'Branches, with their full bank accounts',
    access: 'provider',
    query: z.object({ unitId: id.optional(), mid: mid.optional(), ...paging }),
    reply: pageOf(branch.extend({ bankAccount: z.string() })),
  },
  'PATCH /provider/branches/:id': {
    summary: "Change a branch's bank account",
    access: 'provider',
    params: idParams,
    body: z.object({ bankAccount }),
    reply: branch,
  },
});
