export { Composer } from './components/Composer';
export { useQuoteText } from './hooks/useQuoteText';
export { useStartDraft } from './hooks/useStartDraft';
export { Drafts, DraftsProvider, useDrafts } from './services/Drafts';
export { LeftoverFiles } from './services/LeftoverFiles';
