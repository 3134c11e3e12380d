import { createElement } from 'react';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { MediaServices } from '@/lib/services/media-services';
import { FakePager } from './fake-pager';
import { createFakeSharing } from './fake-sharing';
import { FakeVideo } from './fake-video';

export function createFakeMediaServices(device: FakeDevice): MediaServices {
    return {
        Pager: FakePager,
        Video: (props) => createElement(FakeVideo, { ...props, device }),
        sharing: createFakeSharing(device),
    };
}
