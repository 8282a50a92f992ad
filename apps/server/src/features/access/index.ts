export { listMembers, listMemberLocationIds } from './memberships';
export { requirePermission } from './requirePermission';
