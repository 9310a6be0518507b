export { useDroppedWriteToasts } from './hooks/useDroppedWriteToasts';
export { useOutboxEntries, useShownConversation, useShownMessages } from './hooks/useShown';
export { filesOf, type Entry, type Target, type Write } from './services/entries';
export { describeFailure } from './services/failures';
export { Outbox, OutboxProvider, useOutbox } from './services/Outbox';
export {
  showLocalFile,
  showMessage,
  type ShownAttachment,
  type ShownMessage,
} from './services/overlay';
