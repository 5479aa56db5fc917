import {
  changeMenu,
  completeMenu,
  MAX_PINNED,
  type MenuItem,
  type MenuKey,
  menuKeysOf,
} from '@merchant-payments/core';
import { lockUser } from '@/domain/accounts/accounts';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import type { Feature } from '@/lib/feature';
import { hubOf } from '@/lib/sockets/hub';
import { userRoom } from '@/lib/sockets/rooms';
import type { Viewer } from '@/lib/visibility';

async function readMenu(db: Db, viewer: Viewer): Promise<MenuItem[]> {
  const saved = await db
    .selectFrom('menuPrefs')
    .select('items')
    .where('userId', '=', viewer.id)
    .executeTakeFirst();
  return completeMenu(saved?.items ?? [], viewer.role);
}

function requireOwnKey(viewer: Viewer, field: string, key: MenuKey): void {
  if (!menuKeysOf(viewer.role).includes(key))
    refuse('invalid_request', { field, problem: 'is not in the menu of your role' });
}

/** One save at a time for a user, each from the menu as it then is. Their other devices are told. */
async function saveMenu(
  context: Context,
  viewer: Viewer,
  change: (menu: MenuItem[]) => MenuItem[],
): Promise<{ items: MenuItem[] }> {
  const items = await context.db.transaction().execute(async (trx) => {
    await lockUser(trx, viewer.id);
    const changed = change(await readMenu(trx, viewer));
    if (changed.filter(({ pinned }) => pinned).length > MAX_PINNED) refuse('too_many_pinned');
    const saved = { items: JSON.stringify(changed) };
    await trx
      .insertInto('menuPrefs')
      .values({ userId: viewer.id, ...saved })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(saved))
      .execute();
    return changed;
  });
  void hubOf(context).send([userRoom(viewer.id)], 'changed', { topic: 'menu' });
  return { items: completeMenu(items, viewer.role) };
}

export const menus: Feature = {
  routes: (route, context) => {
    route('GET /menu-prefs', async ({ viewer }) => ({ items: await readMenu(context.db, viewer) }));
    route('PUT /menu-prefs', ({ viewer, body: { items } }) => {
      items.forEach(({ key }, index) => requireOwnKey(viewer, `items.${index}.key`, key));
      return saveMenu(context, viewer, () => items);
    });
    route('PATCH /menu-prefs', ({ viewer, body }) => {
      requireOwnKey(viewer, 'key', body.key);
      return saveMenu(context, viewer, (menu) => changeMenu(menu, body));
    });
  },
};
