export { LimitedAccessBanner } from './components/limited-access-banner';
export { useChangeSelection } from './hooks/use-change-selection';
export { hasLibraryAccess, photoAccessQuery, usePhotoAccess } from './hooks/use-photo-access';
export { PermissionScreen } from './screens/permission-screen';
