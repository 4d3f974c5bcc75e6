import type {InvitePreview} from '../../../lib/Domain/callables';

/** Relative to the invite page, which also runs under a path prefix. */
export const INVITE_PREVIEW_PATH = 'invite-preview';

/** The response to `POST /invite-preview`. */
export interface InvitePagePreview extends InvitePreview {
  /** Lets a browser with a wrong clock reach zero together with the members. */
  nowMs: number;
}
