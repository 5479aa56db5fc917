export default /* sql */ `
-- The length of the day's shortest order ID or reference. A search for a whole one passes over the day if it is shorter still.
alter table packed_days add column shortest_key integer not null default 0;
`;
