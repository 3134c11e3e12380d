import createConfig from '@/app.config';
import { expo as config } from '@/app.json';
import { version } from '@/package.json';
import { palettes } from '@/theme/colors';

function createConfigWith(environment) {
    jest.replaceProperty(process, 'env', environment);
    return createConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'a release build refuses the server URL %p',
    (serverUrl) => {
        const environment = { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: serverUrl };

        expect(() => createConfigWith(environment)).toThrow(
            /https:\/\/ URL in EXPO_PUBLIC_SERVER_URL/
        );
    }
);

test('a release build accepts an HTTPS server URL', () => {
    const environment = {
        NODE_ENV: 'production',
        EXPO_PUBLIC_SERVER_URL: 'https://api.example.com',
    };

    expect(createConfigWith(environment)).toEqual(config);
});

test('a development build requires no server URL', () => {
    expect(createConfigWith({ NODE_ENV: 'development' })).toEqual(config);
});

test('IOS_KEYCHAIN_ACCESS_GROUP becomes the default keychain access group', () => {
    const { ios } = createConfigWith({ IOS_KEYCHAIN_ACCESS_GROUP: 'com.example.family' });

    expect(ios.entitlements).toEqual({
        'keychain-access-groups': ['$(AppIdentifierPrefix)com.example.family'],
    });
});

test('app.json uses only colors of the theme', () => {
    const themeColors = [...Object.values(palettes.light), ...Object.values(palettes.dark)];

    expect(themeColors).toEqual(expect.arrayContaining(JSON.stringify(config).match(/#\w{6}/g)));
});

test('app.json and package.json have the same version', () => {
    expect(config.version).toBe(version);
});
