import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export interface PhotoStorage {
    /** Runs `operation` with an unused path, and deletes the file at that path afterwards. */
    useTemporaryFile<Result>(
        uploadKey: string,
        operation: (filePath: string) => Promise<Result>
    ): Promise<Result>;
    /** Atomically and durably makes a temporary file the upload's photo. */
    commitPhoto(uploadKey: string, temporaryFilePath: string): Promise<void>;
    openPhoto(uploadKey: string): Promise<FileHandle>;
    /** Deletes the photo and any temporary file that a crash left behind. Idempotent. */
    deletePhoto(uploadKey: string): Promise<void>;
}

export async function createPhotoStorage(directory: string): Promise<PhotoStorage> {
    const temporaryDirectory = path.join(directory, 'incoming');
    const getPhotoPath = (uploadKey: string) => path.join(directory, `${uploadKey}.jpg`);
    await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });

    return {
        async useTemporaryFile(uploadKey, operation) {
            const filePath = path.join(temporaryDirectory, `${uploadKey}.${randomUUID()}`);
            try {
                return await operation(filePath);
            } finally {
                await rm(filePath, { force: true });
            }
        },

        async commitPhoto(uploadKey, temporaryFilePath) {
            await flushToDisk(temporaryFilePath);
            await rename(temporaryFilePath, getPhotoPath(uploadKey));
            await flushToDisk(directory);
        },

        openPhoto: (uploadKey) => open(getPhotoPath(uploadKey)),

        async deletePhoto(uploadKey) {
            // readdir also fails on an unmounted volume, where rm would report success.
            const temporaryFilePaths = (await readdir(temporaryDirectory))
                .filter((fileName) => fileName.startsWith(uploadKey))
                .map((fileName) => path.join(temporaryDirectory, fileName));
            for (const filePath of [getPhotoPath(uploadKey), ...temporaryFilePaths]) {
                await rm(filePath, { force: true });
            }
            await flushToDisk(directory);
        },
    };
}

async function flushToDisk(filePath: string): Promise<void> {
    const handle = await open(filePath);
    await handle.sync().finally(() => handle.close());
}
