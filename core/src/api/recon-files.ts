import { defineCalls } from './contract';

export const reconFilesCalls = defineCalls({});
