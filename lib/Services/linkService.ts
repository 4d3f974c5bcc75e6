import {parseCounterLink} from '../Domain/counterLink';
import {parseInviteLink} from '../Domain/inviteLink';
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {requestCounterScreen, showToast} from './overlayService';

/** Returns false when `text` holds no invite. The invite is persisted, so it survives first launch and a restart. */
export function openInvite({stores}: AppContext, text: string): boolean {
  const token = parseInviteLink(text);
  if (token) {
    stores.preferences.setState({pendingInviteToken: token});
  }
  return token !== null;
}

export function closeInvite({stores}: AppContext, token: string): void {
  if (stores.preferences.getState().pendingInviteToken === token) {
    stores.preferences.setState({pendingInviteToken: null});
  }
}

export async function pasteInvite(context: AppContext): Promise<void> {
  if (!openInvite(context, await context.services.clipboard.getText())) {
    showToast(context, {
      message: 'No invite found. Copy the invite link first.',
      tone: 'warning',
    });
  }
}

/** Handles the link that launched the app, and those that arrive while it runs. */
export function startLinkHandling(context: AppContext): Unsubscribe {
  const {links} = context.services;

  function handleUrl(url: string) {
    const counterId = parseCounterLink(url);
    if (counterId) {
      requestCounterScreen(context, counterId);
    } else if (!openInvite(context, url) && url.includes('/join')) {
      showToast(context, {
        message: 'That invite link is incomplete. Ask for it again.',
        tone: 'warning',
      });
    }
  }

  links.getInitialUrl().then(url => url && handleUrl(url));
  return links.onUrl(handleUrl);
}
