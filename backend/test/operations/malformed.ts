// Makes requests from the OpenAPI description: one that is well formed, and then each part of it spoiled in turn.

const BAD_TEXT = [
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  "'; drop table units; --",
  '%_\\',
  '../..',
  '__proto__',
  '😀😀😀',
  'ẞİ'.repeat(50),
  'x'.repeat(5000),
  '0',
  '-1',
  '1.5',
  '1e400',
  '9007199254740991',
  '0000-01-01',
  '1970-01-01',
  '2999-12-31',
  '2027-02-30',
  '1970-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00+07:00',
  '1970-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999999999-23:59',
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-4fff-bfff-ffffffffffff',
  '11111111-1111-4111-8111-111120270230',
];
const BAD_JSON = [
  ...BAD_TEXT,
  null,
  true,
  0,
  -1,
  0.001,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  [],
  [[null]],
  {},
  { toString: 1 },
];

/** Becomes another number in each request, so that none is taken for a repeat of the first. */
export const UNIQUE = '<unique>';

const ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';
/** Cursors are sort keys in base64url, so a spoiled one must decode to get past the first check. */
const BAD_CURSORS = [
  ...['2027-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '1970-01-01T00:00:00+23:59', '\u0000', '1e30'].map(
    (key) => `${key} ${ID}`,
  ),
  ...['99999999999', '-1', '\u0000', '1e30'],
].map((key) => Buffer.from(key).toString('base64url'));

const BAD_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"a":1}}',
  '['.repeat(100_000),
  '\xff\xfe\0',
  'PK\x03\x04broken',
  '--x\r\n\r\n',
];
const CONTENT_TYPES = [
  'application/json',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';;',
];

/** `known` gives a value that exists, by field name. */
export function sampleOf(schema, name: string, known) {
  if (name in known) return known[name];
  const choice = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choice) return sampleOf(choice[0], name, known);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [sampleOf(schema.items, '', known)];
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).filter(
      ([field]) => field in known || schema.required?.includes(field),
    );
    return Object.fromEntries(fields.map(([field, inner]) => [field, sampleOf(inner, field, known)]));
  }
  if (schema.type === 'boolean') return false;
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(schema.minimum ?? 1, 1);
  return { date: known.from, 'date-time': known.createdAt, uuid: ID }[schema.format] ?? 'sample-text';
}

export function wellFormed(operation, known) {
  const request = { path: {}, query: {}, header: {}, body: undefined };
  for (const { in: place, name, required, schema } of operation.parameters ?? []) {
    if (required) request[place][name] = sampleOf(schema, name, known);
  }
  const schema = operation.requestBody?.content['application/json']?.schema;
  if (schema) request.body = sampleOf(schema, '', known);
  return request;
}

/** `value` with one field, at any depth, left out or replaced. */
function* spoiled(schema, value) {
  if (schema.type === 'array') {
    for (const item of [...BAD_JSON, ...spoiled(schema.items, value?.[0])]) yield [item];
  }
  // A wrong password locks the account, which would hide what the other fields do.
  const fields = Object.entries(schema.properties ?? {}).sort(
    ([a], [b]) => /password/i.test(a) - /password/i.test(b),
  );
  for (const [field, inner] of fields) {
    for (const bad of [undefined, ...BAD_JSON, ...spoiled(inner, value?.[field])])
      yield { ...value, [field]: bad };
  }
}

export function* malformed(operation, good, takesBody: boolean) {
  for (const { in: place, name } of operation.parameters ?? []) {
    const values = [
      ...BAD_TEXT,
      ...(name === 'cursor' ? BAD_CURSORS : []),
      ...(place === 'query' ? [['a', 'b']] : []),
    ];
    for (const bad of values) yield { ...good, [place]: { ...good[place], [name]: bad } };
  }
  const schema = operation.requestBody?.content['application/json']?.schema;
  for (const body of schema ? spoiled(schema, good.body) : []) yield { ...good, body };
  for (const type of takesBody ? CONTENT_TYPES : []) {
    for (const body of BAD_BODIES)
      yield { ...good, header: { ...good.header, 'content-type': type }, body: Buffer.from(body, 'latin1') };
  }
}

/** The arguments of `Client.send`, after the method. */
export function encode(pattern: string, request, serial: number) {
  const numbered = (part) =>
    part === undefined || Buffer.isBuffer(part)
      ? part
      : JSON.parse(JSON.stringify(part).replaceAll(UNIQUE, String(serial)));
  const { path, query } = request;
  const [header, body] = [request.header, request.body].map(numbered);
  const escape = (value) => encodeURIComponent(String(value).toWellFormed());
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${escape(value)}`),
  );
  // HTTP itself cannot carry these in a header.
  const headers = Object.entries(header).map(([name, value]) => [name, value.replace(/[^ -~]/g, '\xe9')]);
  return [
    `${pattern.replace(/^\/api/, '').replace(/{(\w+)}/g, (_, name) => escape(path[name]))}?${pairs.join('&')}`,
    body,
    Object.fromEntries(headers),
  ];
}
