import { isIP } from 'node:net';
import type { FastifyRequest } from 'fastify';

/** Where a sign-in came from, as its user would recognise it. */
export interface Client {
  device: string | null;
  address: string;
}

// The first match wins: most browsers also name those that they descend from.
const PROGRAMS = {
  'Cốc Cốc': /coc_coc/,
  Edge: /Edg/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
  'Merchant Payments': /okhttp|CFNetwork/,
};
const SYSTEMS = {
  Android: /Android|okhttp/,
  iPad: /iPad/,
  iOS: /iPhone|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

export function clientOf(request: FastifyRequest): Client {
  const agent = request.headers['user-agent'] ?? '';
  const names = [PROGRAMS, SYSTEMS].flatMap(
    (known) => Object.entries(known).find(([, pattern]) => pattern.test(agent))?.[0] ?? [],
  );
  return { device: names.join(' · ') || null, address: isIP(request.ip) ? request.ip : '' };
}
