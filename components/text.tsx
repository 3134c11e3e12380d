import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';

const getTextClasses = cva('', {
    variants: {
        variant: {
            title: 'font-inter-extrabold text-title tracking-[-0.8px]',
            section: 'font-inter-bold text-section tracking-[-0.5px]',
            body: 'font-inter text-body tracking-[-0.2px]',
            secondary: 'font-inter text-secondary tracking-[-0.1px]',
            caption: 'font-inter text-caption',
        },
        weight: { semibold: 'font-inter-semibold', bold: 'font-inter-bold' },
        color: {
            foreground: 'text-foreground',
            background: 'text-background',
            muted: 'text-muted',
            accent: 'text-accent',
            success: 'text-success',
            destructive: 'text-destructive',
        },
    },
    defaultVariants: { variant: 'body', color: 'foreground' },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;
export type TextColor = NonNullable<TextProps['color']>;

const MAX_FONT_SCALE = 2;

export function Text({ variant, weight, color, className, ...props }: TextProps) {
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={mergeClasses(getTextClasses({ variant, weight, color }), className)}
            {...props}
        />
    );
}
