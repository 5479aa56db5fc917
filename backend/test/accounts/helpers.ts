import { Client } from '../support/client';
import { tokenIn } from '../support/mailbox';
import { PASSWORD } from '../support/merchant';

export const NEW_PASSWORD = 'lotus-kettle-93-harbour';
export const WRONG_PASSWORD = 'not-the-password';

export const statuses = (replies) => replies.map((reply) => reply.status).sort();
export const inParallel = (count: number, request) =>
  Promise.all(Array.from({ length: count }, (_, index) => request(index)));

/** The calls of someone who is not signed in. Each gives any reply. */
export function visitorOf(sandbox) {
  const post = (path: string, body) => sandbox.anonymous.send('POST', path, body);
  const mailTo = (to: string) => sandbox.provider.list('/sandbox/mail', { to });
  const holding = (token: string) =>
    new Client(
      () => sandbox.url,
      () => token,
    );
  const logIn = (username: string, password = PASSWORD, code?: string) =>
    post('/auth/login', { username, password, code });
  return {
    logIn,
    holding,
    mailTo,
    refresh: (refreshToken: string) => post('/auth/refresh', { refreshToken }),
    forgot: (username: string) => post('/auth/forgot', { username }),
    reset: (token: string, password = NEW_PASSWORD) => post('/auth/reset', { token, password }),
    mailedToken: async (to: string) => tokenIn((await mailTo(to))[0]),
    me: (session, headers = {}) => holding(session.accessToken).send('GET', '/me', undefined, headers),
    /** A session that is not renewed when the clock moves. */
    newSession: async (person) => (await logIn(person.email)).body,
    async guess(username: string, times: number) {
      const replies = [];
      for (let attempt = 0; attempt < times; attempt++) replies.push(await logIn(username, WRONG_PASSWORD));
      return replies;
    },
  };
}
