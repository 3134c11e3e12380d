export { PuzzleMenuEntry } from './components/puzzle-menu-entry';
export { useOrderingAvailability } from './hooks/use-ordering-availability';
export { FramingScreen } from './screens/framing-screen';
export { ReviewScreen } from './screens/review-screen';
export { SizeScreen } from './screens/size-screen';
