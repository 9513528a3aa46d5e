import { readSettings } from './settings';

beforeEach(() => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
    process.env.EXPO_PUBLIC_APPLE_SERVICES_ID = 'services-id';
});

it('reads every setting from its variable', () => {
    expect(readSettings()).toEqual({
        apiUrl: 'https://api.example.com',
        googleIosClientId: 'ios-client',
        googleWebClientId: 'web-client',
        appleServicesId: 'services-id',
    });
});

it('removes a trailing slash from the API URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://example.com/api/';

    expect(readSettings().apiUrl).toBe('https://example.com/api');
});

it('names every unset or empty variable', () => {
    delete process.env.EXPO_PUBLIC_API_URL;
    process.env.EXPO_PUBLIC_APPLE_SERVICES_ID = '';

    expect(readSettings).toThrow(
        'Missing environment variables: EXPO_PUBLIC_API_URL, EXPO_PUBLIC_APPLE_SERVICES_ID.',
    );
});

it.each([
    'http://api.example.com',
    'api.example.com',
    'https://',
    'https://api.example.com?key=1',
])('rejects the API URL %s', (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(readSettings).toThrow(
        `EXPO_PUBLIC_API_URL must be an https URL without a query, received "${apiUrl}"`,
    );
});
