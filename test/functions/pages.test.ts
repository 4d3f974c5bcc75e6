import {emulatorUrls} from '../../dev/environment';
import {siteSettingsSchema} from '../../functions/src/pages/siteSettings';

const {linkOrigin} = emulatorUrls;
const FINGERPRINT = Array(32).fill('AB').join(':');

function fetchPage(path: string, init?: RequestInit) {
  return fetch(linkOrigin + path, {redirect: 'manual', ...init});
}

describe.each([
  ['/', 200, 'Count together'],
  ['/join', 200, 'Open in Countalong'],
  ['/privacy', 200, '<h1>Privacy policy</h1>'],
  ['/terms', 200, '<h1>Terms of use</h1>'],
  ['/delete-data', 200, '<h1>Delete your data</h1>'],
  ['/no/such/page', 404, 'Page not found'],
])('GET %s', (path, status, text) => {
  test(`returns ${status} with its content`, async () => {
    const response = await fetchPage(path);

    expect(response.status).toBe(status);
    expect(await response.text()).toContain(text);
  });

  test('sets no cookie', async () => {
    const {headers} = await fetchPage(path);
    expect(headers.get('Set-Cookie')).toBeNull();
  });

  test('allows no inline script or third party', async () => {
    const {headers} = await fetchPage(path);
    expect(headers.get('Content-Security-Policy')).toMatch(
      /^default-src 'none'; script-src 'self';/,
    );
    expect(headers.get('Content-Security-Policy')).not.toMatch(
      /unsafe|https?:|\*/,
    );
  });
});

test.each(['/privacy', '/terms', '/delete-data'])(
  'links the support address on %s',
  async path => {
    expect(await (await fetchPage(path)).text()).toContain(
      'href="mailto:support@example.com"',
    );
  },
);

test('serves the Universal Links file as JSON without a redirect', async () => {
  const response = await fetchPage('/.well-known/apple-app-site-association');

  expect(response.headers.get('Content-Type')).toMatch(/^application\/json/);
  expect(await response.json()).toMatchObject({
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.com.countalong.app'],
          components: [{'/': '/join'}, {'/': '/join/'}],
        },
      ],
    },
  });
});

test('serves the App Links file', async () => {
  expect(
    await (await fetchPage('/.well-known/assetlinks.json')).json(),
  ).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.countalong.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test.each([
  ['{"token": "a/b"}', 400, 'invalid_argument'],
  ['{"token":', 400, 'invalid_argument'],
  [JSON.stringify({token: 'A'.repeat(22)}), 404, 'invalid_invite'],
  [JSON.stringify({token: `__${'A'.repeat(18)}__`}), 404, 'invalid_invite'],
])(
  'answers the preview request %s with %i %s',
  async (body, status, reason) => {
    const response = await fetchPage('/invite-preview', {method: 'POST', body});

    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({error: {reason}});
  },
);

describe('siteSettingsSchema', () => {
  const settings = {
    SUPPORT_EMAIL: 'help@example.com',
    APPLE_TEAM_ID: 'ABCDE12345',
    APP_STORE_ID: '1',
    ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  };

  test('normalizes a list of fingerprints', () => {
    expect(
      siteSettingsSchema.parse(settings).ANDROID_CERT_FINGERPRINTS,
    ).toEqual([FINGERPRINT, FINGERPRINT]);
  });

  test.each(Object.keys(settings))('names %s when it holds markup', name => {
    expect(() =>
      siteSettingsSchema.parse({...settings, [name]: '"><b>'}),
    ).toThrow(name);
  });
});
