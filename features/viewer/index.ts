export { useShareCleanup } from './hooks/use-share-cleanup';
export { ViewerScreen } from './screens/viewer-screen';
