export { MemberAvatar } from './components/MemberAvatar';
export {
  useBuddies,
  useSelf,
  useMember,
  useMemberName,
  useMembers,
  useNameOf,
  useSenderName,
} from './hooks/useMembers';
export { membersQuery, receiveMember } from './services/membersCache';
