export { HostAdminScreen } from './screens/HostAdminScreen/HostAdminScreen';
