// The rule of the automatic check. It has an entry of its own, because the app has no use for it.
export * from './records';
export * from './rule';
export * from './ending';
