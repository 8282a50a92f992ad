import { z } from 'zod';

export const roleSchema = z.enum(['owner', 'manager', 'viewer']);
export type Role = z.infer<typeof roleSchema>;

const ROLES_BY_PERMISSION = {
  'location:read': ['owner', 'manager', 'viewer'],
  'location:edit': ['owner'],
  'location:delete': ['owner'],
  'location:leave': ['manager', 'viewer'],
  'member:manage': ['owner'],
  'camera:manage': ['owner', 'manager'],
  'camera:move': ['owner'],
  'picture:import': ['owner', 'manager'],
  'picture:request': ['owner', 'manager'],
  'picture:correct': ['owner', 'manager'],
  'picture:delete': ['owner', 'manager'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
