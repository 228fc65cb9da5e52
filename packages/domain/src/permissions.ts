export const PERMISSIONS = [
  'harvest.view',
  'harvest.record',
  'harvest.manual_weight',
  'harvest.void_bag',
  'harvest.report',
  'harvest.plan',
  'harvest.correct',
  'harvest.pay',
  'org.admin',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ROLES = ['supervisor', 'manager', 'office', 'administrator'] as const;
export type Role = (typeof ROLES)[number];

/** What a new account of each role may do, until its administrator says otherwise. */
export const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = {
  supervisor: ['harvest.view', 'harvest.record'],
  manager: ['harvest.view', 'harvest.report'],
  office: ['harvest.view', 'harvest.report'],
  administrator: PERMISSIONS,
};

/** Whether the holder has the permission. A role by itself allows nothing. */
export function may(holder: { permissions: readonly string[] }, permission: Permission): boolean {
  return holder.permissions.includes(permission);
}
