export const ROLES = ['hq_admin', 'branch_user', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

export function mayRefund(user: { role: Role; canRefund: boolean }): boolean {
  return user.role === 'hq_admin' || (user.role === 'branch_user' && user.canRefund);
}
