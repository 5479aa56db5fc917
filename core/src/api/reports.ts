import { defineCalls } from './contract';

export const reportsCalls = defineCalls({});
