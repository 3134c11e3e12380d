const { expo } = require('../app.json');

// Icons and plugins belong to the native build, which is made from the repository root.
const { name, slug, scheme, version, userInterfaceStyle, ios, android } = expo;

module.exports = {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: [...expo.platforms, 'web'],
    ios: { bundleIdentifier: ios.bundleIdentifier },
    android: { package: android.package },
};
