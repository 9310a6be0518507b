export { useDroppedWriteToasts } from './hooks/useDroppedWriteToasts';
export { useOutboxEntries, useShownConversation, useShownMessages } from './hooks/useShown';
export { describeFailure } from './services/describeFailure';
export type { Entry, Failure, Target, Write } from './services/entries';
export { Outbox, OutboxProvider, useOutbox } from './services/Outbox';
export { showMessage, type ShownMessage } from './services/overlay';
