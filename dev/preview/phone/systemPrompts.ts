/** Stand-ins that ask the person at the preview where a phone would show system UI. */
import type {
  ClipboardAccess,
  Links,
  ShareSheet,
} from '../../../lib/Platform/system';
import type {Services} from '../../../lib/Services/services';
import type {FakePlatform} from '../../../test/fakes/fakePlatform';
import {createElement} from '../createElement';
import {showSystemDialog} from './systemDialog';

async function askForPermission(title: string) {
  const choice = await showSystemDialog(
    title,
    'Countalong is asking for permission.',
    {
      granted: 'Allow',
      denied: "Don't allow",
    },
  );
  return choice ?? 'denied';
}

/** Copied text reaches every phone of the preview, and the computer's clipboard. */
function createSharedClipboard({clipboard}: FakePlatform): ClipboardAccess {
  const channel = new BroadcastChannel('clipboard');
  channel.addEventListener('message', event => clipboard.setText(event.data));
  return {
    getText: () => clipboard.getText(),
    setText(text) {
      clipboard.setText(text);
      channel.postMessage(text);
      navigator.clipboard.writeText(text);
    },
  };
}

function createShareSheet(clipboard: ClipboardAccess): ShareSheet {
  return {
    async shareText(text) {
      if (
        (await showSystemDialog('Share', text, {
          copy: 'Copy',
          close: 'Close',
        })) === 'copy'
      ) {
        clipboard.setText(text);
      }
    },
    async shareFile({fileName, mimeType, content}) {
      const labels = {save: 'Save file', close: 'Close'};
      if ((await showSystemDialog('Share', fileName, labels)) === 'save') {
        const href = URL.createObjectURL(new Blob([content], {type: mimeType}));
        createElement('a', {href, download: fileName}).click();
      }
    },
  };
}

function createLinks({links, push, qrScanner, lifecycle}: FakePlatform): Links {
  return {
    getInitialUrl: () => links.getInitialUrl(),
    onUrl: listener => links.onUrl(listener),
    async openUrl(url) {
      window.open(url);
    },
    async openAppSettings() {
      const choice = await showSystemDialog(
        'System settings',
        'Notifications and camera',
        {
          granted: 'Allow both',
          denied: 'Block both',
        },
      );
      if (choice) {
        push.permission = choice;
        qrScanner.cameraStatus = choice;
      }
      lifecycle.resumeApp();
    },
  };
}

export function addSystemPrompts(
  services: Services,
  platform: FakePlatform,
): Services {
  const {push, qrScanner, billing, lifecycle} = platform;
  const clipboard = createSharedClipboard(platform);
  push.getPermissionAnswer = () => askForPermission('Allow notifications?');
  qrScanner.getPermissionAnswer = () => askForPermission('Allow the camera?');
  billing.getPurchaseStatus = async () =>
    (await showSystemDialog(
      'Countalong Pro',
      'Test store. Nothing is charged.',
      {
        purchased: `Buy for ${billing.displayPrice}`,
        pending: 'Leave the payment pending',
        failed: 'Decline the card',
        cancelled: 'Cancel',
      },
    )) ?? 'cancelled';
  document.addEventListener('visibilitychange', () =>
    lifecycle.setForeground(!document.hidden),
  );

  return {
    ...services,
    clipboard,
    shareSheet: createShareSheet(clipboard),
    links: createLinks(platform),
  };
}
