export default /* sql */ `
-- The check asks this in its own queries, where it costs a fraction of a call.
drop function covering_file;
`;
