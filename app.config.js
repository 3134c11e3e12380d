function checkServerUrl(serverUrl = '') {
    if (URL.canParse(serverUrl) && new URL(serverUrl).protocol === 'https:') return;
    throw new Error(
        `A release build requires an https:// URL in EXPO_PUBLIC_SERVER_URL, received "${serverUrl}". ` +
            'Example: EXPO_PUBLIC_SERVER_URL=https://api.example.com npm run export'
    );
}

/** Adds the settings that come from the environment to app.json. See .env.example. */
module.exports = ({ config }) => {
    const { NODE_ENV, EXPO_PUBLIC_SERVER_URL, IOS_KEYCHAIN_ACCESS_GROUP } = process.env;
    // Expo sets NODE_ENV to "production" whenever it bundles for a release.
    if (NODE_ENV === 'production') checkServerUrl(EXPO_PUBLIC_SERVER_URL);
    if (!IOS_KEYCHAIN_ACCESS_GROUP) return config;

    const entitlements = {
        'keychain-access-groups': [`$(AppIdentifierPrefix)${IOS_KEYCHAIN_ACCESS_GROUP}`],
    };
    return { ...config, ios: { ...config.ios, entitlements } };
};
