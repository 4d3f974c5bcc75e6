import type {AppContext} from './appContext';
import {showToast} from './overlayService';

interface Mail {
  recipient?: string;
  subject: string;
  body?: string;
}

/** Opens the phone's mail composer. Subject and body are percent-encoded, so names add no header. */
export async function composeMail(
  context: AppContext,
  {recipient = '', subject, body = ''}: Mail,
): Promise<void> {
  const encodedBody = encodeURIComponent(body.replace(/\n/g, '\r\n'));
  try {
    await context.services.links.openUrl(
      `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`,
    );
  } catch {
    const nextStep = recipient
      ? `Write to ${recipient}.`
      : 'Copy the link instead.';
    showToast(context, {
      message: `No mail app is set up. ${nextStep}`,
      tone: 'warning',
    });
  }
}
