import {readFileSync} from 'node:fs';
import {emulatorUrls} from '../../dev/environment';
import {resolveFromRoot} from '../../dev/paths';
import {createIntegrator} from '../support/apiClient';
import {createUpDownCounter} from '../support/counterBuilders';
import {runCurlCommand} from '../support/shellCommand';

const markdown = readFileSync(resolveFromRoot('docs/api.md'), 'utf8');
const examples = [
  ...markdown.matchAll(/```sh\n([^`]+)```\s+```json\n([^`]+)```/g),
];

test('shows a response for every command in docs/api.md', () => {
  expect(markdown.match(/^curl /gm)).toHaveLength(examples.length);
});

test('returns the responses of docs/api.md when its commands run in order', async () => {
  const {device, apiKey} = await createIntegrator();
  const variables = {
    API_ORIGIN: emulatorUrls.apiOrigin,
    API_KEY: apiKey,
    COUNTER_ID: await createUpDownCounter(device, {name: 'Stock'}),
  };

  for (const [, command = '', response = ''] of examples) {
    expect(await runCurlCommand(command, variables)).toMatchObject(
      JSON.parse(response),
    );
  }
});
