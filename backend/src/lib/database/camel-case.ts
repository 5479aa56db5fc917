import {
  CamelCasePlugin,
  type KyselyConfig,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  PostgresDialect,
  type PostgresPool,
  PostgresQueryCompiler,
  type QueryCompiler,
  type QueryResult,
  type RootOperationNode,
  type UnknownRow,
} from 'kysely';

// Fields are camelCase here and snake_case in the database. Kysely's own plugin copies every query's tree and works
// out every row's names anew, which is a tenth of what a list costs the server.

class Names extends CamelCasePlugin {
  columnOf(field: string): string {
    return this.snakeCase(field);
  }

  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const pairs = Object.keys(result.rows[0] ?? {}).map(
      (column) => [column, this.camelCase(column)] as const,
    );
    if (pairs.every(([column, field]) => column === field)) return Promise.resolve(result);
    // Copies of one object share its shape, which a wide row that is built field by field would lose.
    const blank = { ...Object.fromEntries(pairs.map(([, field]): [string, unknown] => [field, null])) };
    const rows = result.rows.map((row) => {
      const renamed = { ...blank };
      for (const [column, field] of pairs) renamed[field] = row[column];
      return renamed;
    });
    return Promise.resolve({ ...result, rows });
  }
}

const names = new Names();

class Compiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(field: string): string {
    return super.sanitizeIdentifier(names.columnOf(field));
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new Compiler();
  }
}

export function camelCasePostgres(pool: PostgresPool): KyselyConfig {
  return { dialect: new Dialect({ pool }), plugins: [names] };
}
