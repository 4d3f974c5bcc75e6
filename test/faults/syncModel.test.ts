/**
 * Four phones act on one counter in a seeded random order, under faults.
 * MODEL_OPERATION_COUNT and MODEL_SEED choose a longer or a different run.
 */
import fc from 'fast-check';
import {getFailureReason} from '../../lib/Apis/apiError';
import type {ActivityEntry} from '../../lib/Domain/documents';
import {MINUTE_MS} from '../../lib/Domain/durations';
import {
  changeValue,
  getSeenState,
  resetValue,
  retryFailedOperations,
  setValue,
} from '../../lib/Services/operationService';
import {readActivity, readCounter} from '../support/admin';
import {addMember, createUpDownCounter} from '../support/counterBuilders';
import {createTestDevice, type TestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';
import {ModelPhone} from './modelPhone';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const PHONE_COUNT = 4;
const RUN_TIMEOUT_MS = 20 * MINUTE_MS;

let owner: TestDevice;
let counterId: string;
let models: ModelPhone[];
let entries: ActivityEntry[];
const removedModels = new Set<ModelPhone>();

function isManageable(model: ModelPhone): boolean {
  return model.device !== owner && !removedModels.has(model);
}

/** The emulator can apply a commit and still fail it when a phone disconnects at that moment. */
async function retryUntilAnswered(call: () => Promise<unknown>): Promise<void> {
  await waitUntil(() =>
    call().then(
      () => true,
      error => getFailureReason(error) !== 'unreachable',
    ),
  );
}

async function restoreEditor(model: ModelPhone): Promise<void> {
  await retryUntilAnswered(() => addMember(owner, counterId, model.device));
  removedModels.delete(model);
}

/** `amount` is a seeded integer from 1 to 20. */
type RunCommand = (model: ModelPhone, amount: number) => unknown;

const COMMANDS: Record<string, [weight: number, run: RunCommand]> = {
  tap: [
    30,
    ({phone}, amount) => {
      for (let index = 0; index < amount; index += 1) {
        changeValue(phone.context, counterId, amount % 3 === 0 ? -2 : 1);
      }
    },
  ],
  set: [
    3,
    ({phone: {context}}, amount) =>
      setValue(context, counterId, amount, getSeenState(context, counterId)),
  ],
  reset: [1, ({phone}) => resetValue(phone.context, counterId)],
  goOffline: [3, ({phone}) => phone.goOffline()],
  goOnline: [8, ({phone}) => phone.goOnline()],
  dropRequests: [2, model => model.setFault('dropRequests')],
  dropResponses: [3, model => model.setFault('dropResponses')],
  removeFault: [8, model => model.setFault(null)],
  resume: [4, ({phone}) => phone.lifecycle.resumeApp()],
  restart: [3, model => model.restart()],
  makeViewer: [
    2,
    model =>
      isManageable(model) &&
      retryUntilAnswered(() =>
        owner.callFunction('changeMemberRole', {
          counterId,
          deviceId: model.device.deviceId,
          role: 'viewer',
        }),
      ),
  ],
  remove: [
    1,
    async model => {
      if (isManageable(model)) {
        removedModels.add(model);
        await retryUntilAnswered(() =>
          owner.callFunction('removeMember', {
            counterId,
            deviceId: model.device.deviceId,
          }),
        );
      }
    },
  ],
  restoreEditor: [8, restoreEditor],
};

async function runRandomCommands(): Promise<void> {
  const step = fc.record({
    name: fc.oneof(
      ...Object.entries(COMMANDS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    amount: fc.integer({min: 1, max: 20}),
  });
  for (const {name, phoneIndex, amount} of fc.sample(fc.noBias(step), {
    seed: SEED,
    numRuns: OPERATION_COUNT,
  })) {
    await COMMANDS[name]![1](models[phoneIndex]!, amount);
    // One round trip lets requests and snapshots interleave with the commands.
    await readCounter(counterId);
    if (countQueuedOperations() >= OPERATION_COUNT) {
      return;
    }
  }
}

function countQueuedOperations(): number {
  return models.reduce((count, {queuedOpIds}) => count + queuedOpIds.size, 0);
}

async function drainQueue(model: ModelPhone): Promise<void> {
  model.setFault(null);
  await restoreEditor(model);
  model.phone.goOnline();
  model.phone.lifecycle.resumeApp();
  await waitUntil(() => {
    if (model.view?.failedCount) {
      retryFailedOperations(model.phone.context, counterId);
    }
    return model.view?.pendingCount === 0;
  }, 2 * MINUTE_MS);
}

function listLoggedOpIds(): Set<string> {
  return new Set(entries.map(({id}) => id.slice(counterId.length + 1)));
}

beforeAll(async () => {
  owner = await createTestDevice({isPro: true});
  counterId = await createUpDownCounter(owner, {min: -100, max: 300});
  const members = await Promise.all(
    Array.from({length: PHONE_COUNT - 1}, () => createTestDevice()),
  );
  await Promise.all(members.map(member => addMember(owner, counterId, member)));
  models = await Promise.all(
    [owner, ...members].map(device => ModelPhone.start(device, counterId)),
  );
  await runRandomCommands();
  await Promise.all(models.map(drainQueue));
  // A reconnect replaces any snapshot that such a commit failed to deliver.
  models.forEach(({phone}) => phone.lifecycle.resumeApp());
  entries = await readActivity(counterId);
}, RUN_TIMEOUT_MS);

test(`queues at least ${OPERATION_COUNT} operations`, () => {
  expect(countQueuedOperations()).toBeGreaterThanOrEqual(OPERATION_COUNT);
});

test("shows the server's value on every phone", async () => {
  const {value} = await readCounter(counterId);

  await waitUntil(() =>
    expect(models.map(({view}) => view?.counter.value)).toEqual(
      Array(PHONE_COUNT).fill(value),
    ),
  );
});

test('logs every acknowledged operation', () => {
  const loggedOpIds = listLoggedOpIds();

  const acknowledgedOpIds = models.flatMap(model => [
    ...model.acknowledgedOpIds,
  ]);

  expect(acknowledgedOpIds.filter(opId => !loggedOpIds.has(opId))).toEqual([]);
});

test("chains the log from the start value to the counter's value, one version per entry", async () => {
  const changes = entries.filter(
    ({isVisible, oldValue}) => isVisible && oldValue !== null,
  );
  const {value, version} = await readCounter(counterId);

  expect([...changes.map(({oldValue}) => oldValue), value]).toEqual([
    0,
    ...changes.map(({newValue}) => newValue),
  ]);
  expect(changes).toHaveLength(version);
});

test('drops no operation without telling the user', () => {
  const loggedOpIds = listLoggedOpIds();

  for (const {queuedOpIds, reportedDropCount} of models) {
    const droppedOpIds = [...queuedOpIds].filter(
      opId => !loggedOpIds.has(opId),
    );
    expect(droppedOpIds.length).toBeLessThanOrEqual(reportedDropCount);
  }
});
