import type { ActivityAction } from '@merchant-payments/core';
import type { Activity, ActivityDetails, Page } from '@merchant-payments/core/api';
import { v7 as uuid } from 'uuid';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';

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

interface Filter extends Paging {
  actions?: readonly ActivityAction[] | undefined;
  userId?: string | undefined;
}

export function listActivity(
  db: Db,
  unitId: string,
  { actions, userId, ...paging }: Filter,
): Promise<Page<Activity>> {
  let query = db
    .selectFrom('activity')
    .leftJoin('users', 'users.id', 'activity.userId')
    .select(['activity.id', 'action', 'userId', 'users.name as userName', 'details', 'activity.createdAt'])
    .where('activity.unitId', '=', unitId);
  if (actions) query = query.where('action', 'in', actions);
  if (userId) query = query.where('userId', '=', userId);
  return newestFirst(query, paging, 'activity');
}
