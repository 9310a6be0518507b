export { ConversationAvatar } from './components/ConversationAvatar';
export { useConversationOptions } from './hooks/useConversationOptions';
export {
  useConversation,
  useConversations,
  useConversationTitle,
  useNewestUnread,
  useTitleOf,
} from './hooks/useConversations';
export {
  conversationsQuery,
  noteMessages,
  noteRead,
  receiveConversation,
} from './services/conversationsCache';
export { withReadMarker } from './services/conversationUpdates';
export type { ConversationDetails } from './services/details';
export { summarizeMessage } from './summarizeMessage';
