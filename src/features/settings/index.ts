export { ChangePasswordScreen } from './screens/ChangePasswordScreen/ChangePasswordScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen/DeleteAccountScreen';
export { EditProfileScreen } from './screens/EditProfileScreen/EditProfileScreen';
export { SettingsScreen } from './screens/SettingsScreen/SettingsScreen';
