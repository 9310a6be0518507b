export { ConversationAvatar } from './components/ConversationAvatar';
export { useConversationOptions } from './hooks/useConversationOptions';
export { useConversation, useConversations, useNewestUnread } from './hooks/useConversations';
export { useConversationTitle, useTitleOf } from './hooks/useTitles';
export {
  conversationsQuery,
  noteMessages,
  noteRead,
  receiveConversation,
} from './services/conversationsCache';
export { withReadMarker } from './services/conversationUpdates';
export type { ConversationDetails } from './services/details';
export { summarizeMessage } from './summarizeMessage';
