import { defineCalls } from './contract';

export const paymentsCalls = defineCalls({});
