export * from './colors';
export * from './dimensions';
export * from './typography';
