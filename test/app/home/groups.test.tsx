import type {Group, Membership} from '../../../lib/Domain/documents';
import {MAX_GROUP_NAME_LENGTH, MAX_GROUPS} from '../../../lib/Domain/limits';
import {adminFirestore, readDocuments} from '../../support/admin';
import {addMember, createUpDownCounter} from '../../support/counterBuilders';
import {createGroup} from '../../support/groupBuilders';
import {renderApp, type RenderedPhone} from '../../support/renderApp';
import {pressControl, typeText} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {findRow, listVisibleNames, openRowMenu, queryRow} from './homeQueries';

/** Renders Home with "Laps" in "Team", and an empty "Family" below it. */
async function renderGroupedHome() {
  const device = await createTestDevice();
  const groupId = await createGroup(device, 'Team', 0);
  await createGroup(device, 'Family', 1);
  await createUpDownCounter(device, {name: 'Laps', groupId});
  const phone = await renderApp({device});
  await findRow(phone, 'Team');
  await findRow(phone, 'Laps');
  return phone;
}

async function submitGroupName(
  phone: RenderedPhone,
  name: string,
  buttonName = 'Create group',
) {
  await typeText(phone, 'Group name', name);
  await pressControl(phone, buttonName);
}

async function readGroupNames({deviceId}: RenderedPhone): Promise<string[]> {
  const groups = await readDocuments<Group>('groups', {
    ownerDeviceId: deviceId,
  });
  return groups.sort((a, b) => a.sort - b.sort).map(({name}) => name);
}

describe('creating a group', () => {
  async function openNewGroupSheet() {
    const phone = await renderGroupedHome();
    await pressControl(phone, 'Groups');
    await pressControl(phone, 'New group');
    return phone;
  }

  test('stores the trimmed name after the other groups', async () => {
    const phone = await openNewGroupSheet();
    await submitGroupName(phone, '  Garden 🌱 ');
    await phone.screen.findByText('Garden 🌱');
    await waitUntil(async () =>
      expect(await readGroupNames(phone)).toEqual([
        'Team',
        'Family',
        'Garden 🌱',
      ]),
    );
  });

  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(MAX_GROUP_NAME_LENGTH + 1), 'Use 40 characters or fewer'],
    ['team', 'You already have a group with this name'],
  ])('refuses "%s" and keeps the text', async (name, expectedError) => {
    const phone = await openNewGroupSheet();
    await submitGroupName(phone, name);
    expect(await phone.screen.findByText(expectedError)).toBeOnTheScreen();
    expect(phone.screen.getByLabelText('Group name')).toHaveDisplayValue(name, {
      normalizer: text => text,
    });
  });

  test('explains that it needs a connection and keeps the text', async () => {
    const phone = await openNewGroupSheet();
    phone.goOffline();
    await submitGroupName(phone, 'Garden');
    expect(
      await phone.screen.findByText("You're offline. Connect and try again."),
    ).toBeOnTheScreen();
    expect(phone.screen.getByLabelText('Group name')).toHaveDisplayValue(
      'Garden',
    );
  });

  test('refuses a group beyond MAX_GROUPS', async () => {
    const device = await createTestDevice();
    const batch = adminFirestore.batch();
    for (let sort = 0; sort < MAX_GROUPS; sort += 1) {
      const id = `${device.deviceId}-${sort}`;
      batch.create(adminFirestore.doc(`groups/${id}`), {
        id,
        ownerDeviceId: device.deviceId,
        name: `Group ${sort}`,
        sort,
      });
    }
    await batch.commit();
    const phone = await renderApp({device});
    await pressControl(phone, 'Groups');
    await phone.screen.findByText('Group 0');
    await pressControl(phone, 'New group');
    await submitGroupName(phone, 'Garden');
    expect(
      await phone.screen.findByText('You have 100 groups. Delete one first.'),
    ).toBeOnTheScreen();
  });
});

describe('editing groups', () => {
  test('renames a group', async () => {
    const phone = await renderGroupedHome();
    await pressControl(phone, 'Groups');
    await pressControl(phone, 'Options for Team');
    await pressControl(phone, 'Rename');
    await submitGroupName(phone, 'Office', 'Save name');
    await pressControl(phone, 'Done');
    expect(await findRow(phone, 'Office')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await readGroupNames(phone)).toEqual(['Office', 'Family']),
    );
  });

  test('reorders the sections of Home', async () => {
    const phone = await renderGroupedHome();
    await pressControl(phone, 'Groups');
    await pressControl(phone, 'Move Family up');
    await waitUntil(async () => (await readGroupNames(phone))[0] === 'Family');
    await pressControl(phone, 'Done');
    await waitUntil(() =>
      expect(listVisibleNames(phone, ['Team', 'Family', 'Laps'])).toEqual([
        'Family',
        'Team',
        'Laps',
      ]),
    );
  });

  test('moves the counters of a deleted group to "Ungrouped"', async () => {
    const phone = await renderGroupedHome();
    await pressControl(phone, 'Groups');
    await pressControl(phone, 'Options for Team');
    await pressControl(phone, 'Delete');
    await pressControl(phone, 'Delete group');
    await pressControl(phone, 'Done');
    await findRow(phone, 'Ungrouped');
    expect(
      listVisibleNames(phone, ['Team', 'Family', 'Ungrouped', 'Laps']),
    ).toEqual(['Family', 'Ungrouped', 'Laps']);
  });
});

describe('moving a counter', () => {
  test('files it under the chosen group', async () => {
    const phone = await renderGroupedHome();
    await openRowMenu(phone, 'Laps');
    await pressControl(phone, 'Move');
    await pressControl(phone, 'Family', 'radio');
    await phone.screen.findByRole('button', {name: 'Family, 1'});
    expect(listVisibleNames(phone, ['Team', 'Family', 'Laps'])).toEqual([
      'Team',
      'Family',
      'Laps',
    ]);
  });

  test("files a shared counter under a new group without changing its owner's", async () => {
    const [owner, viewer] = await Promise.all([
      createTestDevice(),
      createTestDevice(),
    ]);
    const counterId = await createUpDownCounter(owner, {name: 'Laps'});
    await addMember(owner, counterId, viewer, 'viewer');
    const phone = await renderApp({device: viewer});
    await openRowMenu(phone, 'Laps');
    await pressControl(phone, 'Move');
    await pressControl(phone, 'New group');
    await submitGroupName(phone, 'Friends');

    await phone.screen.findByRole('button', {name: 'Friends, 1'});
    expect(
      await readDocuments<Membership>('memberships', {
        counterId,
        role: 'owner',
      }),
    ).toMatchObject([{groupId: null}]);
  });
});

describe('a collapsed section', () => {
  test('stays collapsed after a restart', async () => {
    const phone = await renderGroupedHome();
    await pressControl(phone, 'Team, 1');
    await waitUntil(() =>
      [...phone.storage.items.values()].some(json =>
        json.includes('"collapsedSectionIds":["'),
      ),
    );
    await phone.restart();
    await phone.screen.findByRole('button', {name: 'Team, 1', expanded: false});
    expect(queryRow(phone, 'Laps')).toBeNull();
  });

  test('shows its counters again when it is expanded', async () => {
    const phone = await renderGroupedHome();
    await pressControl(phone, 'Team, 1');
    await pressControl(phone, 'Team, 1');
    expect(await findRow(phone, 'Laps')).toBeOnTheScreen();
  });
});
