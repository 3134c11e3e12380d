import { Directory } from 'expo-file-system';
import { deleteFiles, uploadFile } from '../temporary-files';

const mockFile = { exists: true, upload: jest.fn() };
const mockDirectory = { exists: true, delete: jest.fn() };

jest.mock('expo-file-system', () => ({
    File: jest.fn(() => mockFile),
    Directory: jest.fn(() => mockDirectory),
    Paths: { cache: 'file:///cache' },
}));

const UPLOAD_URL = 'https://api.example.com/uploads/1';
const options = { signal: new AbortController().signal, onProgress: jest.fn() };
const uploadPhoto = () => uploadFile('file:///cache/1.jpg', UPLOAD_URL, options);

beforeEach(() => {
    jest.clearAllMocks();
    mockFile.exists = true;
    mockFile.upload.mockResolvedValue({ status: 204, body: '' });
});

test('the file is sent as an abortable foreground PUT', async () => {
    await uploadPhoto();

    expect(mockFile.upload).toHaveBeenCalledWith(UPLOAD_URL, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': 'image/jpeg' },
        sessionType: 'foreground',
        signal: options.signal,
        onProgress: expect.any(Function),
    });
});

test('progress is reported as a fraction', async () => {
    await uploadPhoto();

    mockFile.upload.mock.calls[0][1].onProgress({ bytesSent: 250, totalBytes: 1000 });

    expect(options.onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
    [403, '{"error":{"code":"upload_url_expired"}}', 'upload_url_expired'],
    [502, '<html>Bad Gateway</html>', null],
])('status %i with the body %s rejects with the code %s', async (status, body, code) => {
    mockFile.upload.mockResolvedValue({ status, body });

    await expect(uploadPhoto()).rejects.toMatchObject({ name: 'ApiError', status, code });
});

test('a purged file never reaches the native upload', async () => {
    mockFile.exists = false;

    await expect(uploadPhoto()).rejects.toThrow('does not exist');
    expect(mockFile.upload).not.toHaveBeenCalled();
});

test.each([
    [true, 1],
    [false, 0],
])("with exists %p, the manipulator's directory is deleted %i times", (exists, count) => {
    mockDirectory.exists = exists;

    deleteFiles();

    expect(Directory).toHaveBeenCalledWith('file:///cache', 'ImageManipulator');
    expect(mockDirectory.delete).toHaveBeenCalledTimes(count);
});
