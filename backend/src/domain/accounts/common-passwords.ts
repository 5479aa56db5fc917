import { refuse } from '@/lib/errors';

export async function refuseCommonPassword(password: string, email: string): Promise<void> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if ([...dictionary['passwords-common'], email].includes(password.toLowerCase())) refuse('weak_password');
}
