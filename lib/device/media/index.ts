import type { MediaServices } from '@/lib/services/media-services';
import { LibraryVideo } from './library-video';
import { NativePager } from './native-pager';
import { sharing } from './sharing';

export function createMediaServices(): MediaServices {
    return { Pager: NativePager, Video: LibraryVideo, sharing };
}
