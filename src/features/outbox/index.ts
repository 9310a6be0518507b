export { useDroppedWriteToasts } from './hooks/useDroppedWriteToasts';
export { useOutboxEntries, useShownConversation, useShownMessages } from './hooks/useShown';
export { describeFailure } from './services/describeFailure';
export { filesOf, type Entry, type Target, type Write } from './services/entries';
export { Outbox, OutboxProvider, useOutbox } from './services/Outbox';
export {
  showLocalFile,
  showMessage,
  type ShownAttachment,
  type ShownMessage,
} from './services/overlay';
