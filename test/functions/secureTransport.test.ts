import {createIntegrationDependencies} from '../../functions/src/integrations';
import {hostHttpFunction} from '../support/hostedFunctions';

const {isSecureRequest} = createIntegrationDependencies();

describe.each([
  ['serveApi', '/v1/counters', 401],
  ['servePages', '/.well-known/assetlinks.json', 200],
  ['receiveAppleNotification', '/', 400],
] as const)('%s with the release policy', (name, path, httpsStatus) => {
  async function sendRequest(headers: Record<string, string>) {
    return fetch((await hostHttpFunction(name, {isSecureRequest})) + path, {
      headers,
    });
  }

  test.each<Record<string, string>>([{}, {'X-Forwarded-Proto': 'http'}])(
    'refuses plain HTTP with headers %j',
    async headers => {
      const response = await sendRequest(headers);

      expect(response.status).toBe(403);
      expect(await response.json()).toMatchObject({
        error: {reason: 'https_required'},
      });
    },
  );

  test('serves HTTPS with HSTS', async () => {
    const response = await sendRequest({'X-Forwarded-Proto': 'https'});

    expect(response.status).toBe(httpsStatus);
    expect(response.headers.get('Strict-Transport-Security')).toBe(
      'max-age=63072000; includeSubDomains',
    );
  });
});
