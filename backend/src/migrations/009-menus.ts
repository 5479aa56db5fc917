export default /* sql */ `
create table menu_prefs (
  user_id uuid primary key references users,
  -- [{key, order, pinned}] as last saved. Reading it applies the user's present role.
  items jsonb not null
);
`;
