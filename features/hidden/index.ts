export { HideMenuEntries } from './components/hide-menu-entries';
export { HideNotice } from './components/hide-notice';
export type { HiddenEntry } from './hidden-entry';
export { loadHiddenFilter } from './hidden-repository';
export { useHiddenCount, useHiddenRevision } from './hooks/use-hidden-entries';
export { type UndoableHide, useUndoableHide } from './hooks/use-undoable-hide';
export { HiddenMemoriesScreen } from './screens/hidden-memories-screen';
