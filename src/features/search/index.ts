export { ConversationSearchScreen, SearchScreen } from './screens/SearchScreen/SearchScreen';
