export { SettingsScreen } from './screens/SettingsScreen/SettingsScreen';
