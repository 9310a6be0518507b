export { ConversationScreen } from './screens/ConversationScreen/ConversationScreen';
