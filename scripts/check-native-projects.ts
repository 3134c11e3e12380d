import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins'];
const KEYCHAIN_ACCESS_GROUP = 'com.example.family';
const EXPECTED_ANDROID_PERMISSIONS = [
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.VIBRATE',
];
// The local network text comes from expo-dev-launcher, which removes it from release builds.
const EXPECTED_IOS_USAGE_KEYS = [
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
];

function runPrebuild(directory: string): void {
    for (const name of PREBUILD_INPUTS) {
        cpSync(name, path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: directory,
        stdio: 'inherit',
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            IOS_KEYCHAIN_ACCESS_GROUP: KEYCHAIN_ACCESS_GROUP,
        },
    });
}

async function checkAndroidProject(directory: string): Promise<void> {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(directory, 'android/app/src/main/AndroidManifest.xml')
    );
    const permissions = (manifest.manifest['uses-permission'] ?? [])
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);
    assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

    const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    assert.equal(application['android:allowBackup'], 'false');
    // From Android 12, only these rules keep the database out of a device-to-device transfer.
    assert.equal(
        application['android:dataExtractionRules'],
        '@xml/secure_store_data_extraction_rules'
    );
}

function listPlistKeys(plist: string): string[] {
    return plist.match(/(?<=<key>)[^<]+/g) ?? [];
}

function checkIosProject(directory: string): void {
    const readFile = (name: string) =>
        readFileSync(path.join(directory, 'ios/Perennial', name), 'utf8');

    const infoKeys = listPlistKeys(readFile('Info.plist'));
    const usageKeys = infoKeys.filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
    assert.ok(!infoKeys.includes('UIBackgroundModes'), 'Info.plist declares UIBackgroundModes');

    const entitlements = readFile('Perennial.entitlements');
    assert.deepEqual(listPlistKeys(entitlements), ['keychain-access-groups']);
    assert.match(entitlements, new RegExp(KEYCHAIN_ACCESS_GROUP));

    assert.match(readFile('AppDelegate.swift'), /isExcludedFromBackup = true/);
    assert.match(readFile('PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false\/>/);
}

async function checkNativeProjects(): Promise<void> {
    const directory = mkdtempSync(path.join(tmpdir(), 'perennial-prebuild-'));
    try {
        runPrebuild(directory);
        await checkAndroidProject(directory);
        checkIosProject(directory);
    } finally {
        rmSync(directory, { recursive: true });
    }
    console.log('Permissions, entitlements and backup settings are as expected.');
}

checkNativeProjects();
