import { defineCalls } from './contract';

export const operationsCalls = defineCalls({});
