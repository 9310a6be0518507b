export { ProfileAvatar } from './components/ProfileAvatar';
export { BuddiesScreen } from './screens/BuddiesScreen/BuddiesScreen';
export { Heartbeat } from './services/Heartbeat';
export { Presences, PresencesProvider } from './services/Presences';
