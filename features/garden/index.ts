export { usePetalSync } from './hooks/use-petal-sync';
export { GardenScreen } from './screens/garden-screen';
