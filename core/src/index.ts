// The rules. Nothing here imports zod, so the app can use all of it; the schemas are in ./api.
export * from './checks';
export * from './accounts';
export * from './chat';
export * from './days';
export * from './errors';
export * from './fees';
export * from './language';
export * from './menu';
export * from './money';
export * from './payments';
export * from './payout-carry';
export * from './payouts';
export * from './recon-files';
export * from './refunds';
export * from './roles';
export * from './totals';
