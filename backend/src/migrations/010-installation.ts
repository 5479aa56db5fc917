export default /* sql */ `
-- One row, written by the first server to start: whether this database is a sandbox's or holds real money.
create table installation (
  only_row boolean primary key default true check (only_row),
  is_sandbox boolean not null
);
create trigger never_changed before update or delete or truncate on installation
  execute function refuse_change('a sandbox and a real database never become each other');
`;
