import { MIGRATIONS } from '@/migrations';

const NAME_PREFIX = 'merchant-payments ';

export const LATEST_MIGRATION = Object.keys(MIGRATIONS).reduce((a, b) => (a > b ? a : b));

/** A server's connections name the schema that it was built for. Poolers pass this setting on. */
export const CONNECTION_NAME = NAME_PREFIX + LATEST_MIGRATION;

/**
 * Makes every table refuse writes from a server that was built for an older schema. Those of the first release give
 * their connections no name. Tools such as psql give their own, and pass. The code is that of a read-only database,
 * which every release answers with 503, so a gateway sends its report again.
 */
export const GUARD_TABLES = /* sql */ `
create or replace function refuse_outdated_server() returns trigger language plpgsql as $$
begin
  raise exception 'the schema is newer than this server, or the connection has no application_name'
    using errcode = 'read_only_sql_transaction';
end $$;

do $$
declare
  name text;
begin
  for name in select tablename from pg_tables where schemaname = current_schema() and tablename !~ '^kysely_' loop
    execute format($trigger$
      create or replace trigger current_server_only before insert or update or delete on %I
      when (current_setting('application_name') = '' or current_setting('application_name')::text collate "C"
        between '${NAME_PREFIX}' and '${NAME_PREFIX}${LATEST_MIGRATION.slice(0, 3)}')
      execute function refuse_outdated_server()$trigger$, name);
  end loop;
end $$`;
