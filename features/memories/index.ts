export { MemorySourceProvider } from './hooks/memory-source-context';
export { useDayMemories, useLibraryRevision, useLoadDayMemories } from './hooks/use-day-memories';
export { useLibrarySync } from './hooks/use-library-sync';
export { getItemLabel } from './item-label';
export type { MediaItem, YearSection } from './media-item';
export { countItems } from './rules/year-sections';
export { TodayScreen } from './screens/today-screen';
