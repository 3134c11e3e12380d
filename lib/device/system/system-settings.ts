import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens this app's page in the system settings. On Android, resolves when the user returns. */
export async function openSystemSettings(): Promise<void> {
    if (Platform.OS === 'ios') return openSettings();
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${Constants.expoConfig?.android?.package}`,
    });
}
