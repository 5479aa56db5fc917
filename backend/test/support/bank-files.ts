import type { Sandbox } from './sandbox';

/** A field of the query may be a list, which repeats it. */
export function sendFile(sandbox: Sandbox, kind: 'bank' | 'payment', content, query = {}, headers = {}) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, item]),
  );
  const path = `/provider/${kind}-files?${new URLSearchParams(pairs)}`;
  return sandbox.provider.send('POST', path, Buffer.from(content), headers);
}

/** Rows are `{gatewayRef, amount}` with, if wanted, `status`, `type`, `mid` and `createdAt`. */
export function bankCsv(rows) {
  const lines = rows.map(({ gatewayRef, amount, status = 'success', type, mid, createdAt }) =>
    [gatewayRef, amount, status, type, mid, createdAt].join(),
  );
  return ['gateway_ref,amount,status,type,mid,time', ...lines].join('\n');
}

/** Loads a file, by default for today, without checking it. */
export async function loadBankRows(
  sandbox: Sandbox,
  rows,
  { from = sandbox.today, to = from, ...query } = {},
) {
  const reply = await sendFile(sandbox, 'bank', bankCsv(rows), { from, to, ...query });
  if (reply.status !== 200) throw new Error(`The bank file was refused: ${reply.text}`);
  return reply.body;
}
