/** Entry point of the invite page. The token leaves the browser only in a POST body. */
import {parseInviteLink} from '../../../../lib/Domain/inviteLink';
import {describeRoleAbility} from '../../../../lib/Helpers/memberHelper';
import {formatCount} from '../../../../lib/Helpers/numberHelper';
import {capitalizeText, getInitial} from '../../../../lib/Helpers/textHelper';
import type {LocaleSettings} from '../../../../lib/Platform/system';
import {
  INVITE_PREVIEW_PATH,
  type InvitePagePreview,
} from '../invitePagePreview';
import {startCounterCard} from './counterCard';
import {getElement, setText, setVisible} from './elements';
import {connectJoinActions, downloadCalendarFile} from './inviteActions';

const STATES = [
  'loading',
  'invite',
  'invalid',
  'incomplete',
  'unreachable',
] as const;
type PageState = (typeof STATES)[number];

function showState(visibleState: PageState): void {
  STATES.forEach(state => setVisible(state, state === visibleState));
}

function getBrowserLocale(): LocaleSettings {
  const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    timeZone,
    uses24HourClock: !hour12,
    firstWeekday: 0,
  };
}

/** Returns null for an expired or revoked invite. */
async function fetchPreview(token: string): Promise<InvitePagePreview | null> {
  const response = await fetch(INVITE_PREVIEW_PATH, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({token}),
  });
  const body = await response.json();
  if (response.ok) {
    return body;
  }
  if (body.error.reason === 'invalid_invite') {
    return null;
  }
  throw new Error(`${INVITE_PREVIEW_PATH} returned status ${response.status}`);
}

function renderInvite(token: string, preview: InvitePagePreview): void {
  const {counterId, settings, ownerName, role, memberCount} = preview;
  const locale = getBrowserLocale();
  const clockOffsetMs = preview.nowMs - Date.now();
  const getNowMs = () => Date.now() + clockOffsetMs;

  setText('owner-initial', getInitial(ownerName));
  setText('owner-name', ownerName);
  setText(
    'role-description',
    `You'll be able to ${describeRoleAbility(settings.type, role)}.`,
  );
  setText('role', capitalizeText(role));
  setText('member-count', formatCount(memberCount, 'person', locale, 'people'));
  setVisible('full-notice', preview.isFull);
  startCounterCard(preview, getNowMs, locale);
  connectJoinActions(token);
  if (settings.type === 'countdown') {
    const event = {id: counterId, name: settings.name, schedule: settings};
    getElement('add-to-calendar').addEventListener('click', () =>
      downloadCalendarFile(event, getNowMs()),
    );
  }
}

async function loadInvite(): Promise<PageState> {
  const token = parseInviteLink(location.href);
  if (!token) {
    return 'incomplete';
  }
  const preview = await fetchPreview(token);
  if (!preview) {
    return 'invalid';
  }
  renderInvite(token, preview);
  return 'invite';
}

function openInvite(): void {
  showState('loading');
  loadInvite().then(showState, () => showState('unreachable'));
}

getElement('retry').addEventListener('click', openInvite);
// Opening another invite in this tab changes only the fragment.
addEventListener('hashchange', () => location.reload());
openInvite();
