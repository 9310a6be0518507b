export { Composer } from './components/Composer';
export { useStartDraft } from './hooks/useStartDraft';
export { describeQuote } from './services/describeQuote';
export { Drafts, DraftsProvider, useDrafts } from './services/Drafts';
