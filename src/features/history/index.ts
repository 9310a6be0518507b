export { useTimeline } from './hooks/useTimeline';
export { History, HistoryProvider, useHistory, type Place } from './services/History';
export { Sync } from './services/Sync';
export type { Direction, Timeline } from './services/timeline';
