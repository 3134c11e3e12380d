import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { useSurface } from './screen';

/** A placeholder block with the shape of content that is loading. */
export function Skeleton({ className, ...props }: ViewProps) {
    const fillClass = useSurface() === 'grouped' ? 'bg-card' : 'bg-control';
    return <View className={mergeClasses('rounded-card', fillClass, className)} {...props} />;
}
