import { randomUUID } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK, getItem, type SecureStoreOptions, setItem } from 'expo-secure-store';

// Sibling apps share the id by using this key and service. No `accessGroup` is passed, because iOS
// writes to the first group of the keychain-access-groups entitlement and reads from all of them.
const KEY = 'device-id';
const OPTIONS: SecureStoreOptions = {
    keychainService: 'app-family',
    keychainAccessible: AFTER_FIRST_UNLOCK,
};

/**
 * Creates the id on first use. The calls are synchronous, so concurrent requests cannot create two
 * ids. A keychain error rejects, and never replaces the stored id.
 */
export async function getDeviceId(): Promise<string> {
    const storedId = getItem(KEY, OPTIONS);
    if (storedId !== null) return storedId;
    const deviceId = randomUUID();
    setItem(KEY, deviceId, OPTIONS);
    return deviceId;
}
