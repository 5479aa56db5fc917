import { z } from 'zod';
import { MENU_KEYS } from '../menu';
import { defineCalls } from './contract';

const menuKey = z.enum(MENU_KEYS);
const menuItem = z.object({ key: menuKey, order: z.int(), pinned: z.boolean() });

const menuPrefs = z.object({ items: z.array(menuItem) });

const chosenPrefs = z.object({
  items: z
    .array(menuItem.extend({ order: z.int32() }))
    .max(MENU_KEYS.length)
    .refine((items) => new Set(items.map(({ key }) => key)).size === items.length, 'must not repeat a key'),
});

export const menusCalls = defineCalls({
  'GET /menu-prefs': {
    summary: "All the menu items of the user's role, in the user's order",
    access: 'user',
    reply: menuPrefs,
  },
  'PUT /menu-prefs': {
    summary: 'Save the order and pins. Items that are left out follow, unpinned',
    access: 'user',
    body: chosenPrefs,
    reply: menuPrefs,
  },
  'PATCH /menu-prefs': {
    summary:
      'Pin, unpin or move one item, and leave the rest. `after` is the item that it follows, or null for the top',
    access: 'user',
    body: z.object({ key: menuKey, pinned: z.boolean().optional(), after: menuKey.nullish() }),
    reply: menuPrefs,
  },
});
