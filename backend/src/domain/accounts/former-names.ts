import { type RawBuilder, sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';

/** Call it with the values that a change of the user replaces. */
export async function keepFormerName(
  { clock }: Context,
  trx: Db,
  userId: string,
  { name, email }: { name?: string; email?: string },
): Promise<void> {
  if (name === undefined && email === undefined) return;
  await trx.insertInto('formerNames').values({ userId, heldUntil: clock.now(), name, email }).execute();
}

function heldAt(field: 'name' | 'email', userColumn: string, timeColumn: string): RawBuilder<string> {
  const [column, userId] = [sql.id(field), sql.ref(userColumn)];
  return sql`coalesce(
    (select former.${column} from former_names as former
     where former.user_id = ${userId} and former.held_until >= ${sql.ref(timeColumn)} and former.${column} is not null
     order by former.held_until, former.number limit 1),
    (select present.${column} from users as present where present.id = ${userId}))`;
}

/** What a user was called when they did something, so that no later change moves it to another person. Null for no user. */
export function nameAt(userColumn: string, timeColumn: string): RawBuilder<string> {
  return heldAt('name', userColumn, timeColumn);
}

export function emailAt(userColumn: string, timeColumn: string): RawBuilder<string> {
  return heldAt('email', userColumn, timeColumn);
}
