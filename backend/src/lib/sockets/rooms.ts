import type { Viewer } from '../visibility';

export const SUPPORT_ROOM = 'support';

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Every user of the unit. */
const unitRoom = (unitId: string): string => `unit:${unitId}`;

/** The users who are limited to that branch, or with a null branch those who are limited to none. */
export function scopeRoom({ unitId, branchId }: Pick<Viewer, 'unitId' | 'branchId'>): string {
  return `scope:${branchId ?? unitId}`;
}

/** The users who may see what belongs to that branch. What belongs to no branch concerns the whole unit. */
export function roomsSeeing(unitId: string, branchId: string | null): string[] {
  if (branchId === null) return [unitRoom(unitId)];
  return [scopeRoom({ unitId, branchId }), scopeRoom({ unitId, branchId: null })];
}

/** Without a viewer, the socket is the provider's console. */
export function roomsOf(viewer: Viewer | undefined): string[] {
  if (!viewer) return [SUPPORT_ROOM];
  return [userRoom(viewer.id), sessionRoom(viewer.sessionId), unitRoom(viewer.unitId), scopeRoom(viewer)];
}
