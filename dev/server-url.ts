import Constants from 'expo-constants';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that serves the bundle. */
export function getDevServerUrl(): string {
    const hostname = globalThis.location?.hostname ?? Constants.expoConfig?.hostUri?.split(':')[0];
    return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}
