import {
    Asset,
    AssetField,
    type AssetMetadata,
    addListener,
    type GranularPermission,
    getPermissionsAsync,
    MediaSubtype,
    MediaType,
    type PermissionResponse,
    presentPermissionsPicker,
    Query,
    requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type {
    AssetSubtypes,
    LibraryAsset,
    PhotoAccess,
    PhotoLibrary,
} from '@/lib/services/photo-library';

// With audio in the list, Android reports limited access as denied.
const READ_PERMISSIONS: GranularPermission[] = ['photo', 'video'];

const exifSchema = v.object({ DateTimeOriginal: v.string() });

function toPhotoAccess({ granted, status, accessPrivileges }: PermissionResponse): PhotoAccess {
    if (accessPrivileges === 'limited') return 'limited';
    if (granted) return 'full';
    return status === 'undetermined' ? 'undetermined' : 'denied';
}

function toLibraryAsset({ duration, mediaType, ...metadata }: AssetMetadata): LibraryAsset {
    return {
        ...metadata,
        // expo-image loads ph:// and content:// ids directly.
        uri: metadata.id,
        mediaType: mediaType === MediaType.VIDEO ? 'video' : 'image',
        durationMs: duration,
    };
}

// Android queries its table of all files, so the media types must be named.
function createMediaQuery(): Query {
    return new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);
}

// `getInfo` is avoided: on iOS it downloads the iCloud original.
async function getAsset(assetId: string): Promise<LibraryAsset | null> {
    const asset = new Asset(assetId);
    // On both platforms this getter rejects when the asset no longer exists.
    const filename = await asset.getFilename().catch(() => null);
    if (filename === null) return null;
    const [mediaType, shape, duration, creationTime, modificationTime, isFavorite] =
        await Promise.all([
            asset.getMediaType(),
            asset.getShape(),
            asset.getDuration(),
            asset.getCreationTime(),
            asset.getModificationTime(),
            asset.getFavorite(),
        ]);
    return toLibraryAsset({
        id: assetId,
        filename,
        mediaType,
        width: shape?.width ?? null,
        height: shape?.height ?? null,
        duration,
        creationTime,
        modificationTime,
        isFavorite,
    });
}

async function getSubtypes(assetId: string): Promise<AssetSubtypes> {
    const asset = new Asset(assetId);
    if (Platform.OS === 'android') {
        // Android has no subtypes; it stores screenshots in a directory of that name.
        return { isLivePhoto: false, isScreenshot: /\/screenshots\//i.test(await asset.getUri()) };
    }
    const subtypes = await asset.getMediaSubtypes();
    return {
        isLivePhoto: subtypes.includes(MediaSubtype.LIVE_PHOTO),
        isScreenshot: subtypes.includes(MediaSubtype.SCREENSHOT),
    };
}

async function getExifDateTime(assetId: string): Promise<string | null> {
    const properties = await new Asset(assetId).getExif();
    const exif: unknown = Platform.OS === 'ios' ? properties['{Exif}'] : properties;
    return v.is(exifSchema, exif) ? exif.DateTimeOriginal : null;
}

export function createPhotoLibrary(): PhotoLibrary {
    return {
        getAccess: async () => toPhotoAccess(await getPermissionsAsync(false, READ_PERMISSIONS)),
        requestAccess: async () =>
            toPhotoAccess(await requestPermissionsAsync(false, READ_PERMISSIONS)),
        presentSelectionPicker: () => presentPermissionsPicker(['photo', 'video']),
        subscribe(onChange) {
            const subscription = addListener(() => onChange());
            return () => subscription.remove();
        },
        async queryAssets({ start, end, limit }) {
            const query = createMediaQuery()
                .gte(AssetField.CREATION_TIME, start)
                .lt(AssetField.CREATION_TIME, end)
                .orderBy({ key: AssetField.CREATION_TIME, ascending: true });
            const rows = await (limit === undefined ? query : query.limit(limit)).exeForMetadata();
            // Android matches a stored creation time of 0 against the range, but returns it as null.
            return rows.map((row) =>
                toLibraryAsset({ ...row, creationTime: row.creationTime ?? 0 })
            );
        },
        async listAssets({ offset, limit }) {
            const rows = await createMediaQuery()
                .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: true })
                .offset(offset)
                .limit(limit)
                .exeForMetadata();
            return rows.map(toLibraryAsset);
        },
        getAsset,
        getSubtypes,
        getIsInCloud: async (assetId) => Platform.OS === 'ios' && new Asset(assetId).getIsInCloud(),
        getExifDateTime,
    };
}
