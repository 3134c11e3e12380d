import { Image, type ImageProps } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { Icon } from './icon';

interface PhotoProps extends ViewProps, Pick<ImageProps, 'blurRadius'> {
    uri: string;
}

/**
 * An image that covers its view. The placeholder is always behind it, because iOS reports neither
 * success nor failure for an iCloud-only asset while offline.
 */
export function Photo({ uri, blurRadius, className, ...props }: PhotoProps) {
    return (
        <View
            aria-hidden
            className={mergeClasses(
                'items-center justify-center overflow-hidden bg-control',
                className
            )}
            {...props}
        >
            <Icon icon={ImageIcon} color="muted" />
            <Image
                source={{ uri }}
                recyclingKey={uri}
                blurRadius={blurRadius}
                // A disk cache would keep copies of photos that the user deletes.
                cachePolicy="memory"
                contentFit="cover"
                transition={200}
                accessibilityIgnoresInvertColors
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
