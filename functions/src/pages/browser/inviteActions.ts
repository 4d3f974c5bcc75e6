import {toCanvas} from 'qrcode';
import {
  buildCalendarFile,
  CALENDAR_FILE_MIME_TYPE,
  type CalendarEvent,
} from '../../../../lib/Domain/calendarFile';
import {getElement} from './elements';

const QR_CODE_OPTIONS = {margin: 2, scale: 6};

export function downloadCalendarFile(
  event: CalendarEvent,
  nowMs: number,
): void {
  const file = new Blob([buildCalendarFile(event, nowMs)], {
    type: CALENDAR_FILE_MIME_TYPE,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = `${event.name}.ics`;
  link.click();
}

/** No link survives an installation, so the app takes the invite from the clipboard. */
async function openStore(storeUrl: string, inviteLink: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(inviteLink);
  } catch {
    // Without clipboard permission, the visitor opens the invite link again after installing.
  }
  location.assign(storeUrl);
}

export function connectJoinActions(token: string): void {
  const inviteLink = new URL(`join#${token}`, location.href).href;
  getElement<HTMLAnchorElement>('open-app').href = `countalong://join#${token}`;
  for (const link of document.querySelectorAll<HTMLAnchorElement>(
    '.stores a',
  )) {
    link.addEventListener('click', event => {
      event.preventDefault();
      openStore(link.href, inviteLink);
    });
  }

  const canvas = getElement<HTMLCanvasElement>('qr-code');
  toCanvas(canvas, inviteLink, QR_CODE_OPTIONS);
}
