import {emulatorUrls} from '../../dev/environment';
import {assertDocumentedResponse} from './openApi';
import {createTestDevice, type TestDevice} from './testDevice';

interface RequestOptions {
  /** An object is sent as JSON, a string as it is. */
  body?: object | string;
  headers?: Record<string, string>;
  origin?: string;
}

export type SendRequest = ReturnType<typeof createRequestSender>;

/** Every response is checked against the OpenAPI document. */
export function createRequestSender(apiKey: string | null) {
  return async (
    method: string,
    path: string,
    {body, headers, origin = emulatorUrls.apiOrigin}: RequestOptions = {},
  ) => {
    const isJson = typeof body === 'object';
    const response = await fetch(origin + path, {
      method,
      headers: {
        ...(apiKey && {Authorization: `Bearer ${apiKey}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const responseBody = JSON.parse(await response.text());
    assertDocumentedResponse(method, path, response.status, responseBody);
    return {
      status: response.status,
      headers: response.headers,
      body: responseBody,
    };
  };
}

export async function createApiClient(
  device: TestDevice,
  kind: 'personal' | 'phone' = 'personal',
) {
  const key = await device.callFunction('createApiKey', {
    label: 'Script',
    kind,
  });
  return {...key, sendRequest: createRequestSender(key.apiKey)};
}

/** Returns a Pro device with one personal key. */
export async function createIntegrator() {
  const device = await createTestDevice({isPro: true});
  return {device, ...(await createApiClient(device))};
}

export type Integrator = Awaited<ReturnType<typeof createIntegrator>>;

export function expectRefusal(
  response: Awaited<ReturnType<SendRequest>>,
  status: number,
  error: {reason: string; [field: string]: unknown},
): void {
  expect({status: response.status, body: response.body}).toMatchObject({
    status,
    body: {error},
  });
}
