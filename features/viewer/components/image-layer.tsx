import { Image, type ImageProps } from 'expo-image';
import { View } from 'react-native';
import type { Size } from '../stage-geometry';

interface ImageLayerProps extends Pick<ImageProps, 'onLoad' | 'onError'> {
    uri: string;
    frame: Size;
    /** The decoded size as a multiple of `frame`. */
    resolution?: number;
}

/**
 * An image that fills a parent of size `frame`. Its layout size sets the resolution, and a
 * transform restores the visible size.
 */
export function ImageLayer({ uri, frame, resolution = 1, ...props }: ImageLayerProps) {
    const width = frame.width * resolution;
    const height = frame.height * resolution;
    return (
        // The transform is on a parent: on the image itself, it would scale what iOS decodes.
        <View
            style={{
                position: 'absolute',
                left: (frame.width - width) / 2,
                top: (frame.height - height) / 2,
                transform: [{ scale: 1 / resolution }],
            }}
        >
            <Image
                source={{ uri }}
                // Without it, the previous image stays visible until a new `uri` has loaded.
                recyclingKey={uri}
                // A disk cache would keep copies of photos that the user deletes.
                cachePolicy="memory"
                contentFit="contain"
                accessibilityIgnoresInvertColors
                style={{ width, height }}
                {...props}
            />
        </View>
    );
}
