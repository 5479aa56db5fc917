import { defineCalls } from './contract';

export const menusCalls = defineCalls({});
