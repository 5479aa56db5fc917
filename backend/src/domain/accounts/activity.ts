import { type ActivityAction, dayEnd, dayStart } from '@merchant-payments/core';
import type { Activity, ActivityDetails, Page } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import type { OpenPeriod } from '@/lib/database/filters';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { type Visibility, within } from '@/lib/visibility';
import { emailAt, nameAt } from './former-names';

/** A user, or with a null `id` the provider acting on that unit. */
export interface Actor {
  id: string | null;
  unitId: string;
}

/** Appends to the unit's log. Pass the transaction of the change, so that both happen or neither. */
export async function recordActivity(...entry: Parameters<typeof activityInsert>): Promise<void> {
  await activityInsert(...entry).execute();
}

/** The same as a step of a `with`, for a change that is one statement. */
export function activityInsert(
  db: Pick<Db, 'insertInto'>,
  context: Context,
  actor: Actor,
  { action, details = {} }: { action: ActivityAction; details?: ActivityDetails },
) {
  return db.insertInto('activity').values({
    id: uuid(),
    unitId: actor.unitId,
    userId: actor.id,
    action,
    details: JSON.stringify(details),
    createdAt: context.clock.now(),
  });
}

interface Filter extends Paging, OpenPeriod {
  actions: readonly ActivityAction[];
  /** What this user did, and what was done to them. */
  userId?: string | undefined;
}

/** Written as the index `activity_about_user` has it. */
const ABOUT_USER = sql<string>`coalesce(details->>'userId', details->>'requestedBy')`;

/** An entry is a branch's through what it names. The rest are about the whole unit. */
function isOfVisibleBranch(visible: Visibility): RawBuilder<boolean> {
  return sql`(details->>'branchId' = ${visible.branchId}
    or (select branch_id from payments where id = (details->>'transactionId')::uuid) = ${visible.branchId}
    or details->>'gatewayRef' in (select gateway_ref from discrepancies where ${within(visible, 'discrepancies')}))`;
}

export function listActivity(
  db: Db,
  visible: Visibility,
  { actions, userId, from, to, ...paging }: Filter,
): Promise<Page<Activity>> {
  let query = db
    .selectFrom('activity')
    .select(['id', 'action', 'userId', 'details', 'createdAt'])
    .select(nameAt('activity.userId', 'activity.createdAt').as('userName'))
    .select(emailAt('activity.userId', 'activity.createdAt').as('userEmail'))
    .where('unitId', '=', visible.unitId)
    .where('action', 'in', actions);
  if (visible.branchId) query = query.where(isOfVisibleBranch(visible));
  if (userId) query = query.where((where) => where('userId', '=', userId).or(ABOUT_USER, '=', userId));
  if (from) query = query.where('createdAt', '>=', dayStart(from).toISOString());
  if (to) query = query.where('createdAt', '<', dayEnd(to).toISOString());
  return newestFirst(query, paging, 'activity');
}
