import type {AppContext} from './appContext';
import {runWithFailureToast} from './overlayService';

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
  const url = `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
  const nextStep = recipient
    ? `Write to ${recipient}.`
    : 'Copy the link instead.';
  await runWithFailureToast(context, `No mail app is set up. ${nextStep}`, () =>
    context.services.links.openUrl(url),
  );
}
