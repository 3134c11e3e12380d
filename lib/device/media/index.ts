import type { MediaServices } from '@/lib/services/media-services';

export function createMediaServices(): MediaServices {
    return {};
}
