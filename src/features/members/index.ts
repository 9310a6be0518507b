export { MemberAvatar } from './components/MemberAvatar';
export {
  useBuddies,
  useMe,
  useMember,
  useMemberName,
  useMembers,
  useNameOf,
} from './hooks/useMembers';
export { findMember, membersQuery, receiveMember } from './services/membersCache';
