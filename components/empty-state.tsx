import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { mergeClasses } from '@/lib/merge-classes';
import { Button } from './button';
import { Icon } from './icon';
import { useSurface } from './screen';
import { Text } from './text';

export function EmptyStateIcon({ icon }: { icon: LucideIcon }) {
    return (
        <View
            className={mergeClasses(
                'h-20 w-20 items-center justify-center rounded-full',
                useSurface() === 'grouped' ? 'bg-card' : 'bg-control'
            )}
        >
            <Icon icon={icon} size={34} color="muted" />
        </View>
    );
}

interface EmptyStateProps {
    illustration: ReactNode;
    title: string;
    message: string;
    /** The next steps, stacked below the message. */
    children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
    return (
        <View className="grow items-center justify-center px-4 py-8">
            {illustration}
            <Text role="heading" variant="section" className="mt-5 text-center">
                {title}
            </Text>
            <Text variant="secondary" color="muted" className="mt-2 text-center">
                {message}
            </Text>
            <View className="mt-6 gap-2 self-stretch">{children}</View>
        </View>
    );
}

interface ErrorStateProps {
    title: string;
    message: string;
    onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
    const { t } = useTranslation();
    useAnnouncement(title);
    return (
        <EmptyState
            illustration={<EmptyStateIcon icon={CircleAlert} />}
            title={title}
            message={message}
        >
            <Button label={t('common.retry')} onPress={() => onRetry()} />
        </EmptyState>
    );
}
