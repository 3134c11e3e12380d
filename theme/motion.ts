import { ReduceMotion } from 'react-native-reanimated';

/** Timing for fades. Fades replace movement under reduce motion, so the setting keeps them. */
export const FADE_TIMING = { duration: 300, reduceMotion: ReduceMotion.Never };
