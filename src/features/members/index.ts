export { MemberAvatar } from './components/MemberAvatar';
export { useMe, useMember, useMemberName, useMembers, useNameOf } from './hooks/useMembers';
export { findMember, membersQuery, receiveMember } from './services/membersCache';
