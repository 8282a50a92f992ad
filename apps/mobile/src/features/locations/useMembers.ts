export { useListMembersQuery as useMembers } from './locationsApi';
