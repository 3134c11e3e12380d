import axios, { type AxiosInstance, isAxiosError } from 'axios';
import { createApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
    serverUrl: string;
    getDeviceId: () => Promise<string>;
}

/** Requests reject with `ApiError` for an error status, and with the axios error otherwise. */
export function createHttpClient({ serverUrl, getDeviceId }: HttpClientOptions): AxiosInstance {
    const client = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
    client.interceptors.request.use(async (request) => {
        request.headers.set('X-Device-Id', await getDeviceId());
        return request;
    });
    client.interceptors.response.use(undefined, (error: unknown) => {
        if (isAxiosError(error) && error.response) {
            throw createApiError(error.response.status, error.response.data);
        }
        throw error;
    });
    return client;
}
