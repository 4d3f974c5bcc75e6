/** Shell commands for the public API. They hold no user text, so they need no escaping. */
import type {CounterInfo} from '../Domain/counter';

export const API_KEY_PLACEHOLDER = 'YOUR_KEY';

export interface CurlExample {
  title: string;
  command: string;
}

function buildCommand(url: string, apiKey: string, options: string[] = []) {
  return [
    `curl ${url}`,
    `-H 'Authorization: Bearer ${apiKey}'`,
    ...options,
  ].join(' \\\n  ');
}

export function buildListCommand(apiOrigin: string, apiKey: string): string {
  return buildCommand(`${apiOrigin}/v1/counters`, apiKey);
}

/** Lists what the member can do with `counter`, the most useful request first. */
export function listCurlExamples(
  apiOrigin: string,
  counter: CounterInfo,
  canChange: boolean,
): [CurlExample, ...CurlExample[]] {
  function createExample(title: string, path: string, options?: string[]) {
    const url = `${apiOrigin}/v1/counters/${counter.id}${path}`;
    return {title, command: buildCommand(url, API_KEY_PLACEHOLDER, options)};
  }

  const read = createExample('Read', '');
  if (!canChange || counter.type === 'countdown') {
    return [read];
  }
  const reset = createExample('Reset', '/reset', ['-X POST']);
  if (counter.type === 'days_since') {
    return [read, reset];
  }
  const add = createExample(`Add ${counter.step}`, '/changes', [
    `-H 'Content-Type: application/json'`,
    `-d '{"delta": ${counter.step}}'`,
  ]);
  return [add, read, reset];
}
