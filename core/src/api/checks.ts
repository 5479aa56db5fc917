import { defineCalls } from './contract';

export const checksCalls = defineCalls({});
