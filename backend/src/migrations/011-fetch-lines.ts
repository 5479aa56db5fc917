export default /* sql */ `
-- FETCH cannot stand inside a query, but a function's rows can, so a batch can be joined into one value.
create function fetch_lines(source refcursor, wanted integer) returns setof text language plpgsql as $$
begin
  return query execute format('fetch %s from %I', wanted, source);
end $$;
`;
