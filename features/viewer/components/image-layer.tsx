import { Image, type ImageProps } from 'expo-image';
import type { Size } from '../stage-geometry';

interface ImageLayerProps extends Pick<ImageProps, 'onLoad' | 'onError'> {
    uri: string;
    frame: Size;
    /** The decoded size as a multiple of `frame`. */
    resolution?: number;
}

/**
 * An image that fills a parent of size `frame`. Both platforms decode at layout size and ignore
 * transforms, so the layout size sets the resolution and a transform restores the visible size.
 */
export function ImageLayer({ uri, frame, resolution = 1, ...props }: ImageLayerProps) {
    const width = frame.width * resolution;
    const height = frame.height * resolution;
    return (
        <Image
            source={{ uri }}
            // A disk cache would keep copies of photos that the user deletes.
            cachePolicy="memory"
            contentFit="contain"
            accessibilityIgnoresInvertColors
            style={{
                position: 'absolute',
                left: (frame.width - width) / 2,
                top: (frame.height - height) / 2,
                width,
                height,
                transform: [{ scale: 1 / resolution }],
            }}
            {...props}
        />
    );
}
