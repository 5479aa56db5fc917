import { defineCalls } from './contract';

export const usersCalls = defineCalls({});
