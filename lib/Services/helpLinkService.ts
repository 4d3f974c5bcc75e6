import type {AppContext} from './appContext';
import {showToast} from './overlayService';

export type PolicyName = 'privacy' | 'terms';

async function openLink(
  context: AppContext,
  url: string,
  failureMessage: string,
): Promise<void> {
  try {
    await context.services.links.openUrl(url);
  } catch {
    showToast(context, {message: failureMessage, tone: 'warning'});
  }
}

export function openPolicy(
  context: AppContext,
  policy: PolicyName,
): Promise<void> {
  const url = `${context.services.config.linkOrigin}/${policy}`;
  return openLink(context, url, `No browser found. Read it at ${url}`);
}

export function openSupportMail(context: AppContext): Promise<void> {
  const {supportEmail} = context.services.config;
  return openLink(
    context,
    `mailto:${supportEmail}`,
    `No mail app found. Write to ${supportEmail}`,
  );
}
