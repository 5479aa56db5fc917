import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/** Renames a result's columns once. Kysely's own plugin does it for each row, which costs more than reading the row. */
export class CamelCaseColumns extends CamelCasePlugin {
  override transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const names = Object.keys(result.rows[0] ?? {}).map(
      (column) => [column, this.camelCase(column)] as const,
    );
    if (names.every(([column, field]) => column === field)) return Promise.resolve(result);
    // Copies of one object share its shape, which a wide row that is built field by field would lose.
    const blank = { ...Object.fromEntries(names.map(([, field]): [string, unknown] => [field, null])) };
    const rows = result.rows.map((row) => {
      const renamed = { ...blank };
      for (const [column, field] of names) renamed[field] = row[column];
      return renamed;
    });
    return Promise.resolve({ ...result, rows });
  }
}
