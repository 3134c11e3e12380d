import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { mergeClasses } from '@/lib/merge-classes';
import { Icon } from './icon';
import { useSurface } from './screen';
import { Text } from './text';

interface NoticeProps {
    icon: LucideIcon;
    message: string;
    /** An error is announced to screen readers when it appears. */
    isError?: boolean;
    action?: { label: string; onPress: () => void };
    className?: string;
}

/** An inline banner with an optional action. */
export function Notice({ icon, message, isError = false, action, className }: NoticeProps) {
    useAnnouncement(isError ? message : undefined);
    return (
        <View
            className={mergeClasses(
                'flex-row flex-wrap items-center justify-end gap-x-3 rounded-card px-4 py-1',
                useSurface() === 'grouped' ? 'bg-card' : 'bg-control',
                className
            )}
        >
            <View className="min-h-11 grow basis-44 flex-row items-center gap-3 py-2">
                <Icon icon={icon} color={isError ? 'destructive' : 'muted'} />
                <Text role={isError ? 'alert' : undefined} variant="secondary" className="flex-1">
                    {message}
                </Text>
            </View>
            {action && (
                <Pressable
                    role="button"
                    onPress={() => action.onPress()}
                    className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
                >
                    <Text variant="secondary" weight="semibold" color="accent">
                        {action.label}
                    </Text>
                </Pressable>
            )}
        </View>
    );
}
