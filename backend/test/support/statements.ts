import { addDays, monthOf, periodOfMonth } from '@merchant-payments/core';
import type { Sandbox } from './sandbox';

/** Gives the days of a month that has not begun on the sandbox's clock, and of those after it. */
export function comingMonths(sandbox: Sandbox) {
  const after = ({ to }) => periodOfMonth(monthOf(addDays(to, 1)));
  const first = after(periodOfMonth(monthOf(sandbox.today)));
  const second = after(first);
  const third = after(second);
  return [first, second, third, after(third)].map((period) => ({ ...period, month: monthOf(period.from) }));
}

/** All that the person's statements show, oldest first. */
export async function statementsOf(person, query = {}) {
  const listed = (await person.list('/statements', query)).reverse();
  return Promise.all(listed.map(({ id }) => person.get(`/statements/${id}/contents`, query)));
}

export async function statementFile(person, { id }, query = {}) {
  const reply = await fetch(`${person.sandbox.url}/api/statements/${id}/file?${new URLSearchParams(query)}`, {
    headers: { authorization: `Bearer ${await person.token()}` },
  });
  return { status: reply.status, headers: reply.headers, bytes: Buffer.from(await reply.arrayBuffer()) };
}
