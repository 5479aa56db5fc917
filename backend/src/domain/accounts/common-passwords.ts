import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { refuse } from '@/lib/errors';

/** An attacker who tries passwords in order of popularity must need at least this many. */
const MIN_GUESSES = 10_000_000;
/** No common password is longer, and the estimator's time grows faster than the length. */
const LONGEST_COMMON = 32;
/** What the list, which is mostly English, lacks here. */
const LOCAL_WORDS = [
  'matkhau',
  'mậtkhẩu',
  'anhyeuem',
  'emyeuanh',
  'khongbiet',
  'vietnam',
  'thanhtoan',
  'merchant',
  'payments',
];

let estimator: Promise<ZxcvbnFactory> | undefined;

async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [{ ZxcvbnFactory }, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new ZxcvbnFactory({ dictionary: { ...dictionary, local: LOCAL_WORDS }, graphs: adjacencyGraphs });
}

/** Refuses the passwords of zxcvbn's list, the user's own email, and those only padded or repeated to be long enough. */
export async function refuseCommonPassword(password: string, email: string): Promise<void> {
  if (password.toLowerCase() === email) refuse('weak_password');
  if (password.length > LONGEST_COMMON) return;
  const { guesses } = (await (estimator ??= loadEstimator())).check(password, [email, ...email.split('@')]);
  if (guesses < MIN_GUESSES) refuse('weak_password');
}
