import type {Invite} from '../../lib/Domain/documents';
import {parseInviteLink} from '../../lib/Domain/inviteLink';
import {readDocument} from '../support/admin';
import {
  addMember,
  createCountdown,
  createUpDownCounter,
} from '../support/counterBuilders';
import type {RenderedPhone} from '../support/renderApp';
import {pressControl, renderCounter} from '../support/counterScreen';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function renderOwnedCounter(name = 'Guests') {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner, {name});
  const phone = await renderCounter(owner, counterId);
  await phone.screen.findByRole('button', {name: 'Share'});
  return {owner, counterId, phone};
}

async function renderShareScreen(name?: string) {
  const setup = await renderOwnedCounter(name);
  await pressControl(setup.phone, 'Share');
  await setup.phone.screen.findByText(/^Works until /);
  return setup;
}

async function copyLink(phone: RenderedPhone): Promise<string> {
  await pressControl(phone, 'Copy link');
  return phone.clipboard.text;
}

function readInvite(link: string) {
  return readDocument<Invite>(`invites/${parseInviteLink(link)}`);
}

test('copies an editor link by default', async () => {
  const {phone, counterId} = await renderShareScreen();

  expect(await readInvite(await copyLink(phone))).toMatchObject({
    counterId,
    role: 'editor',
  });
});

test('offers a viewer link and says what viewers can do', async () => {
  const {phone} = await renderShareScreen();

  await pressControl(phone, 'Viewer', 'tab');

  expect(
    await phone.screen.findByText(
      'Viewers can watch the count, but not change it.',
    ),
  ).toBeVisible();
  expect(await readInvite(await copyLink(phone))).toMatchObject({
    role: 'viewer',
  });
});

test("says that a countdown's editors cannot move it", async () => {
  const owner = await createTestDevice();
  const phone = await renderCounter(owner, await createCountdown(owner));

  await pressControl(phone, 'Share');

  expect(
    await phone.screen.findByText(
      'Editors can follow this countdown, not move it.',
    ),
  ).toBeVisible();
});

test('reuses the live link when reopened', async () => {
  const {phone} = await renderShareScreen();
  const firstLink = await copyLink(phone);

  await pressControl(phone, 'Done');
  await pressControl(phone, 'Share');

  expect(await copyLink(phone)).toBe(firstLink);
});

test('hands the link to the share sheet', async () => {
  const {phone} = await renderShareScreen();

  await pressControl(phone, 'Share');

  expect(phone.shareSheet.sharedTexts).toEqual([
    expect.stringContaining(await copyLink(phone)),
  ]);
});

test('offers the link when the share sheet fails', async () => {
  const {phone} = await renderShareScreen();
  jest.spyOn(phone.shareSheet, 'shareText').mockRejectedValue(new Error());

  await pressControl(phone, 'Share');

  expect(
    await phone.screen.findByText(
      "Couldn't share the invite. Copy the link instead.",
    ),
  ).toBeOnTheScreen();
});

test("leaves the recipient's address to the mail composer", async () => {
  const {phone} = await renderShareScreen();

  await pressControl(phone, 'E-mail');

  expect(phone.links.openedUrls).toEqual([expect.stringMatching(/^mailto:\?/)]);
});

test('keeps a counter name as text in the mail composer', async () => {
  const {phone} = await renderShareScreen('A&bcc=x@example.com');

  await pressControl(phone, 'E-mail');

  expect(
    Object.fromEntries(new URL(phone.links.openedUrls[0] ?? '').searchParams),
  ).toEqual({
    subject: 'Join “A&bcc=x@example.com” on Countalong',
    body: expect.stringContaining(await copyLink(phone)),
  });
});

test('says so when the phone has no mail app', async () => {
  const {phone} = await renderShareScreen();
  phone.links.canOpenUrls = false;

  await pressControl(phone, 'E-mail');

  expect(await phone.screen.findByText(/^No mail app is set up/)).toBeVisible();
});

test('replaces a revoked link with a new one on request', async () => {
  const {phone} = await renderShareScreen();
  const revokedLink = await copyLink(phone);

  await pressControl(phone, 'Revoke this link');
  await pressControl(phone, 'Revoke link');
  await pressControl(phone, 'Create a new link');

  expect(await readInvite(revokedLink)).toMatchObject({revoked: true});
  expect(await readInvite(await copyLink(phone))).toMatchObject({
    revoked: false,
  });
});

test('says that it is offline, then shows the link on reconnecting', async () => {
  const {phone} = await renderOwnedCounter();
  phone.goOffline();
  await pressControl(phone, 'Share');
  await phone.screen.findByText("You're offline. Connect and try again.");

  phone.goOnline();

  expect(await phone.screen.findByLabelText('Invite QR code')).toBeVisible();
});

test('opens the Pro prompt from a full counter', async () => {
  const {owner, counterId, phone} = await renderShareScreen();
  await addMember(owner, counterId, await createTestDevice());
  await addMember(owner, counterId, await createTestDevice());

  await pressControl(phone, 'Get Pro for more');

  await waitUntil(() =>
    expect(
      phone.screen.getByRole('button', {name: 'Restore purchase'}),
    ).toBeVisible(),
  );
});
