import { reloadAppAsync } from 'expo';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

const STORAGE_KEY = 'preview-scenario';

/** The browser takes the scenario from the URL; a phone takes the one last picked in its menu. */
export async function getRequestedScenario(): Promise<{ name: string; libraryUrl: string | null }> {
    if (Platform.OS !== 'web') {
        return { name: (await Storage.getItemAsync(STORAGE_KEY)) ?? 'default', libraryUrl: null };
    }
    const parameters = new URLSearchParams(location.search);
    return {
        name: parameters.get('scenario') ?? 'default',
        libraryUrl: parameters.get('libraryUrl'),
    };
}

export async function selectScenario(name: string): Promise<void> {
    if (Platform.OS === 'web') {
        location.search = `?scenario=${name}`;
        return;
    }
    await Storage.setItemAsync(STORAGE_KEY, name);
    await reloadAppAsync();
}
