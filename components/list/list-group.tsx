import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';

interface ListGroupProps {
    title?: string;
    footer?: string;
    /** Feedback on an action in this group, shown below its rows. */
    notice?: ReactNode;
    children: ReactNode;
}

/** An inset card of rows, for a screen with the grouped surface. */
export function ListGroup({ title, footer, notice, children }: ListGroupProps) {
    return (
        <View className="gap-1.5">
            {title && (
                <Text
                    role="heading"
                    variant="caption"
                    weight="semibold"
                    color="muted"
                    className="px-3.5"
                >
                    {title}
                </Text>
            )}
            <View className="overflow-hidden rounded-card bg-card">
                {/* Every row draws a separator above itself; the margin clips the first one. */}
                <View className="-mt-px">{children}</View>
            </View>
            {notice}
            {footer && (
                <Text variant="caption" color="muted" className="px-3.5">
                    {footer}
                </Text>
            )}
        </View>
    );
}
