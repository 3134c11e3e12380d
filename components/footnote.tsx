import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { Icon } from './icon';
import { Text } from './text';

interface FootnoteProps {
    icon: LucideIcon;
    text: string;
    className?: string;
}

/** A muted caption beside a small icon. */
export function Footnote({ icon, text, className }: FootnoteProps) {
    return (
        <View className={mergeClasses('flex-row items-center gap-2', className)}>
            <Icon icon={icon} size={16} color="muted" />
            <Text variant="caption" color="muted" className="flex-1">
                {text}
            </Text>
        </View>
    );
}
