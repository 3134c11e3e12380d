import { Directory, File, Paths } from 'expo-file-system';
import { createApiError } from '@/lib/api/api-error';
import type { UploadOptions } from '@/lib/services/ordering-services';

/** The cache subdirectory to which expo-image-manipulator saves on both platforms. */
const EXPORT_DIRECTORY_NAME = 'ImageManipulator';

function parseErrorBody(body: string): unknown {
    try {
        return JSON.parse(body);
    } catch {
        // A proxy answers in HTML.
        return null;
    }
}

export function getByteCount(fileUri: string): number {
    return new File(fileUri).size;
}

/** Streams the file from disk. axios would serialize the file reference to JSON. */
export async function uploadFile(
    fileUri: string,
    uploadUrl: string,
    { signal, onProgress }: UploadOptions
): Promise<void> {
    const file = new File(fileUri);
    // The system can purge the cache at any time, and iOS crashes on a missing upload file.
    if (!file.exists) throw new Error(`Upload file does not exist: ${fileUri}`);
    const { status, body } = await file.upload(uploadUrl, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': 'image/jpeg' },
        // A background session waits for a connection instead of failing.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    if (status < 200 || status >= 300) throw createApiError(status, parseErrorBody(body));
}

export function deleteFiles(): void {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
}
