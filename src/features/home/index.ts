export { ArchivedScreen } from './screens/ArchivedScreen/ArchivedScreen';
export { HomeScreen } from './screens/HomeScreen/HomeScreen';
