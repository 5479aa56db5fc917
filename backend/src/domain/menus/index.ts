import { completeMenu, MAX_PINNED, type MenuItem, menuKeysOf } from '@merchant-payments/core';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import type { Feature } from '@/lib/feature';
import type { Viewer } from '@/lib/visibility';

async function readMenu(db: Db, viewer: Viewer): Promise<MenuItem[]> {
  const saved = await db
    .selectFrom('menuPrefs')
    .select('items')
    .where('userId', '=', viewer.id)
    .executeTakeFirst();
  return completeMenu(saved?.items ?? [], viewer.role);
}

async function saveMenu(db: Db, viewer: Viewer, items: MenuItem[]): Promise<MenuItem[]> {
  if (items.filter(({ pinned }) => pinned).length > MAX_PINNED) refuse('too_many_pinned');
  const foreign = items.findIndex(({ key }) => !menuKeysOf(viewer.role).includes(key));
  if (foreign >= 0) {
    refuse('invalid_request', { field: `items.${foreign}.key`, problem: 'is not in the menu of your role' });
  }
  const saved = { items: JSON.stringify(items) };
  await db
    .insertInto('menuPrefs')
    .values({ userId: viewer.id, ...saved })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(saved))
    .execute();
  return completeMenu(items, viewer.role);
}

export const menus: Feature = {
  routes: (route, { db }) => {
    route('GET /menu-prefs', async ({ viewer }) => ({ items: await readMenu(db, viewer) }));
    route('PUT /menu-prefs', async ({ viewer, body }) => ({ items: await saveMenu(db, viewer, body.items) }));
  },
};
