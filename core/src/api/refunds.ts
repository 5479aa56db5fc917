import { defineCalls } from './contract';

export const refundsCalls = defineCalls({});
