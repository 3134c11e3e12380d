import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { Icon } from './icon';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
    icon: LucideIcon;
    label: string;
}

export function IconButton({ icon, label, className, ...props }: IconButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            className={mergeClasses(
                'h-11 w-11 items-center justify-center rounded-full bg-control active:opacity-60',
                props.disabled && 'opacity-30',
                className
            )}
            {...props}
        >
            <Icon icon={icon} />
        </Pressable>
    );
}
