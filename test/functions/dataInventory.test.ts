import {readFileSync} from 'node:fs';
import {resolveFromRoot} from '../../dev/paths';
import type {CallableName} from '../../lib/Domain/callables';
import {CURRENT_NAME, FORMER_NAME, runEveryFlow} from '../support/everyFlow';
import {HostedServer} from '../support/hostedServer';
import {CALLABLE_NAMES} from '../support/validRequests';

/** Reads `collection.field` from the first column of the table under each collection's heading. */
function readInventoryFields(): string[] {
  const markdown = readFileSync(
    resolveFromRoot('docs/data-inventory.md'),
    'utf8',
  );
  return markdown.split(/^## /m).flatMap(section => {
    const collectionName = /^`(\w+)`/.exec(section)?.[1];
    const firstColumn = (section.match(/^\|[^|]+/gm) ?? []).join('');
    const fields = collectionName ? firstColumn.match(/[\w.]+(?=`)/g) : [];
    return (fields ?? []).map(field => `${collectionName}.${field}`);
  });
}

/** Lists the dotted paths of the leaves under `value`. Array elements share their array's path. */
function listFieldPaths(value: unknown, path: string): string[] {
  if (Array.isArray(value)) {
    return value.flatMap(element => listFieldPaths(element, path));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([field, child]) =>
      listFieldPaths(child, `${path}.${field}`),
    );
  }
  return [path];
}

describe('after every flow', () => {
  const calledNames = new Set<CallableName | undefined>();
  const storedFields = new Set<string>();
  let databaseJson: string;
  let erasedDatabaseJson: string;
  let participants: Awaited<ReturnType<typeof runEveryFlow>>;

  beforeAll(async () => {
    const server = new HostedServer();
    participants = await runEveryFlow(server, async name => {
      calledNames.add(name);
      for (const [path, data] of Object.entries(await server.readDatabase())) {
        listFieldPaths(data, path.split('/')[0]!).forEach(field =>
          storedFields.add(field),
        );
      }
    });
    databaseJson = JSON.stringify(await server.readDatabase());
    await participants.device.callFunction('deleteDeviceData', {});
    erasedDatabaseJson = JSON.stringify(await server.readDatabase());
  });

  test('every callable but deleteDeviceData has run', () => {
    expect(CALLABLE_NAMES.filter(name => !calledNames.has(name))).toEqual([
      'deleteDeviceData',
    ]);
  });

  test('the inventory lists every stored field', () => {
    const listedFields = readInventoryFields();
    // A map that is null, such as `detail`, is listed through its fields.
    const isListed = (field: string) =>
      listedFields.some(
        listed => listed === field || listed.startsWith(`${field}.`),
      );

    expect([...storedFields].filter(field => !isListed(field))).toEqual([]);
  });

  test('the inventory lists no field that is never stored', () => {
    expect(
      readInventoryFields().filter(field => !storedFields.has(field)),
    ).toEqual([]);
  });

  test('no document holds the recovery code', () => {
    expect(databaseJson).not.toContain(participants.device.recoveryCode);
  });

  test("erasure leaves neither the device's ID nor its names in any document or document ID", () => {
    const traces = [participants.device.deviceId, FORMER_NAME, CURRENT_NAME];

    expect(traces.filter(text => databaseJson.includes(text))).toEqual(traces);
    expect(traces.filter(text => erasedDatabaseJson.includes(text))).toEqual(
      [],
    );
  });

  test("erasure keeps the other device's documents", () => {
    expect(
      JSON.parse(erasedDatabaseJson)[`devices/${participants.friend.deviceId}`],
    ).toMatchObject({isPro: true, deletedAt: null});
  });
});
