import { defineCalls } from './contract';

export const chatCalls = defineCalls({});
