import { z } from 'zod';
import { PAYOUT_MODES } from '../payouts';
import { MAX_PAYOUT_DELAY_DAYS } from '../transfers';
import { defineCalls } from './contract';
import { day, email, exactText, id, idParams, name, pageOf, paging, time } from './fields';

const payoutMode = z.enum(PAYOUT_MODES);
const payoutDelayDays = z.int().min(1).max(MAX_PAYOUT_DELAY_DAYS);

export const unit = z.object({
  id,
  name: z.string(),
  taxCode: z.string(),
  payoutMode,
  payoutModePending: payoutMode.nullable(),
  /** The first day of the pending mode. */
  payoutModePendingFrom: day.nullable(),
  payoutsFrom: day,
  /** A payout arrives this many working days after its day. */
  payoutDelayDays,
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
  bankName: z.string().nullable(),
  bankAccountMasked: z.string(),
  accountHolder: z.string().nullable(),
});
export type Branch = z.infer<typeof branch>;

export const mid = z.string().regex(/^[\w-]{8,15}$/, 'must be 8 to 15 letters, digits, - or _');
const bankAccount = z.string().trim().pipe(exactText(6, 60));
const bankAndHolder = { bankName: name.optional(), accountHolder: name.optional() };

export const newBranch = z.object({
  mid,
  name,
  isHeadOffice: z.boolean().default(false),
  bankAccount,
  ...bankAndHolder,
});

export const unitsCalls = defineCalls({
  'GET /unit': { summary: "The user's unit", access: 'user', reply: unit },
  'PUT /unit/payout-mode': {
    summary: 'Change the payout mode from tomorrow, or withdraw a change by choosing the current mode',
    access: ['hq_admin'],
    needsPassword: true,
    body: z.object({
      mode: payoutMode,
      /** The mode in force as the person saw it. If midnight has brought in another, nothing changes. */
      modeSeen: payoutMode.optional(),
    }),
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
      payoutDelayDays: payoutDelayDays.optional(),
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
  'PATCH /provider/units/:id': {
    summary: 'Change how many working days a unit’s payouts take. Those that are final keep their dates',
    access: 'provider',
    params: idParams,
    body: z.object({ payoutDelayDays }),
    reply: unit,
  },
  'POST /provider/branches': {
    summary: 'Add a branch',
    access: 'provider',
    body: newBranch.extend({ unitId: id }),
    reply: branch,
  },
  'GET /provider/branches': {
    summary: 'Branches, with their full bank accounts',
    access: 'provider',
    query: z.object({ unitId: id.optional(), mid: mid.optional(), ...paging }),
    reply: pageOf(branch.extend({ bankAccount: z.string() })),
  },
  'PATCH /provider/branches/:id': {
    summary: 'Change a branch’s bank account, or make it the head office. Later payout runs follow',
    access: 'provider',
    params: idParams,
    body: z.object({
      bankAccount: bankAccount.optional(),
      ...bankAndHolder,
      isHeadOffice: z.literal(true).optional(),
    }),
    reply: branch,
  },
});
