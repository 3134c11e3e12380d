import type { MediaServices } from './media-services';
import type { MembershipServices } from './membership-services';
import type { OrderingServices } from './ordering-services';
import type { PhotoLibrary } from './photo-library';
import type { ReminderServices } from './reminder-services';
import type { SystemServices } from './system-services';

/** Every capability from outside the app. An entry point creates them and hands them to `App`. */
export interface Services
    extends SystemServices,
        MediaServices,
        OrderingServices,
        MembershipServices,
        ReminderServices {
    photoLibrary: PhotoLibrary;
}
