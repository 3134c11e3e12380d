import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { useTheme } from '@/theme/theme-scope';
import { Icon } from './icon';
import { Text, type TextColor } from './text';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 py-2 active:opacity-70', {
    variants: {
        variant: {
            primary: 'bg-foreground',
            secondary: 'bg-control',
            plain: '',
            destructive: 'bg-destructive',
        },
        size: {
            large: 'min-h-[54px] rounded-button px-5',
            small: 'min-h-11 rounded-[14px] px-4',
        },
    },
});

const LABEL_COLORS = {
    primary: 'background',
    secondary: 'foreground',
    plain: 'foreground',
    destructive: 'background',
} satisfies Record<string, TextColor>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
    label: string;
    variant?: keyof typeof LABEL_COLORS;
    size?: 'large' | 'small';
    icon?: LucideIcon;
    /** Shows a spinner beside the label and ignores presses. */
    isLoading?: boolean;
}

export function Button({
    label,
    variant = 'primary',
    size = 'large',
    icon,
    isLoading = false,
    disabled,
    className,
    ...props
}: ButtonProps) {
    const { colors } = useTheme();
    const color = LABEL_COLORS[variant];
    return (
        <Pressable
            role="button"
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            className={mergeClasses(
                getButtonClasses({ variant, size }),
                disabled && 'opacity-40',
                className
            )}
            {...props}
        >
            {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
            {icon && !isLoading && <Icon icon={icon} color={color} />}
            <Text
                variant={size === 'large' ? 'body' : 'secondary'}
                weight="semibold"
                color={color}
                className="shrink text-center"
            >
                {label}
            </Text>
        </Pressable>
    );
}
