import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { refuse } from '@/lib/errors';

/** On zxcvbn's scale of 0 to 4, a lower score falls within the first million guesses. */
const MIN_SCORE = 2;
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
  const { score } = (await (estimator ??= loadEstimator())).check(password, [email, ...email.split('@')]);
  if (score < MIN_SCORE) refuse('weak_password');
}
