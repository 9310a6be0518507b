export { ConversationAvatar } from './components/ConversationAvatar';
export { useConversationOptions } from './hooks/useConversationOptions';
export {
  useConversation,
  useConversations,
  useConversationTitle,
  useTitleOf,
} from './hooks/useConversations';
export {
  conversationsQuery,
  findConversation,
  noteMessages,
  noteRead,
  receiveConversation,
} from './services/conversationsCache';
export { withReadMarker } from './services/conversationUpdates';
export { summarizeMessage } from './summarizeMessage';
