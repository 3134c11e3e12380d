import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import { fontSizes, radii } from '@/theme/metrics';

const mergeTailwindClasses = extendTailwindMerge({
    extend: {
        theme: { borderRadius: Object.keys(radii) },
        classGroups: { 'font-size': [{ text: Object.keys(fontSizes) }] },
    },
});

/** Joins class names; of two that set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
    return mergeTailwindClasses(clsx(classes));
}
