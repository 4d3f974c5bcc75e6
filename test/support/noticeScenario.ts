import {UPDATE_INTERVAL_MS} from '../../functions/src/notifications/noticeClaims';
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import type {PushMessage} from '../../lib/Domain/documents';
import {
  HostedServer,
  type HostedClient,
  type HostedDevice,
} from './hostedServer';
import {createSharedCounter} from './sharedCounter';

/**
 * Shares a counter among Olga (owner), Eli and Vic on 20 January 2027, lets the
 * join notices pass, and records the messages that the server sends from then on.
 */
export async function createNoticeScenario(
  createCounter?: (owner: HostedClient) => Promise<string>,
) {
  const server = new HostedServer();
  const sentMessages: PushMessage[] = [];
  server.nowMs = Date.parse('2027-01-20T12:00Z');
  server.dependencies.pushSender = {
    async sendMessages(deliveries) {
      sentMessages.push(...deliveries.map(({message}) => message));
    },
  };
  const shared = await createSharedCounter(server, createCounter);

  function takeSentMessages(): string[] {
    const members = [shared.owner, shared.editor, shared.viewer];
    return sentMessages
      .splice(0)
      .map(({deviceId, content}) => {
        const member = members.find(device => device.deviceId === deviceId);
        return `${member?.displayName ?? 'newcomer'} ${content.kind}`;
      })
      .sort();
  }

  /** Runs the job, at `isoTime` if given. Returns `<recipient> <kind>` per message. */
  async function runJob(isoTime?: string): Promise<string[]> {
    server.nowMs = isoTime ? Date.parse(isoTime) : server.nowMs;
    await processDueEvents(server.dependencies);
    return takeSentMessages();
  }

  function disableSetting({deviceId}: HostedDevice, kind: string) {
    return server.firestore
      .doc(`devices/${deviceId}`)
      .update(`notificationSettings.${kind}`, false);
  }

  await runJob();
  server.nowMs += UPDATE_INTERVAL_MS;
  return {
    ...shared,
    server,
    sentMessages,
    takeSentMessages,
    runJob,
    disableSetting,
  };
}

export type NoticeScenario = Awaited<ReturnType<typeof createNoticeScenario>>;

export function listForAll(kind: string): string[] {
  return ['Eli', 'Olga', 'Vic'].map(name => `${name} ${kind}`);
}
