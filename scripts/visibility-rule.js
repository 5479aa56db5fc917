// An ESLint rule: a function that queries a table of merchants' data must use a visibility.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './checkout.js';

const MIGRATIONS = join(root, 'backend/src/migrations');
const schema = readdirSync(MIGRATIONS)
  .map((name) => readFileSync(join(MIGRATIONS, name), 'utf8'))
  .join('');

/** Every table with a unit, so that a new one is covered as soon as it is made. */
const MERCHANT_TABLES = new Set(
  [...schema.matchAll(/create table (\w+) \(([^;]*);/g)]
    .filter(([, , columns]) => /\bunit_id\b/.test(columns))
    .map(([, table]) => table.replaceAll('_', '')),
);

const isMerchantTable = (name) => MERCHANT_TABLES.has(name.replaceAll('_', '').toLowerCase());
const topLevelOf = (node) => (node.parent.type === 'Program' ? node : topLevelOf(node.parent));

export const needsVisibility = {
  meta: {
    messages: { missing: 'This reads {{table}} without a visibility. Keep it to `within(visible, …)`.' },
  },
  create(context) {
    const namesIn = (node) => context.sourceCode.getTokens(topLevelOf(node)).map((token) => token.value);
    const check = (node, tables) => {
      const table = tables.find(isMerchantTable);
      if (table && !namesIn(node).some((name) => ['within', 'visible', 'EVERY_UNIT'].includes(name)))
        context.report({ node, messageId: 'missing', data: { table } });
    };
    return {
      "CallExpression[callee.property.name='selectFrom'] > Literal": (node) =>
        check(node, [node.value.split(' ')[0]]),
      // SQL that is not executed here is a part of another query, which is checked where it is executed.
      "MemberExpression[property.name='execute'] > TaggedTemplateExpression[tag.name='sql']": (node) =>
        check(
          node,
          [...context.sourceCode.getText(node).matchAll(/\b(?:from|join) (\w+)/g)].map(([, table]) => table),
        ),
    };
  },
};
