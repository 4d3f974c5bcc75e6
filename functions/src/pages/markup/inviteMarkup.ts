/** The invite page's states. browser/invitePage.ts fills in and shows one of them. */
import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {SCRIPT_FILE_NAME} from '../pageAssets';
import type {SiteSettings} from '../siteSettings';
import type {Page} from './documentMarkup';
import {renderIcon, renderMessage, renderStoreLinks} from './sharedMarkup';

const TIME_TILES = ['days', 'hours', 'minutes', 'seconds']
  .map(unit => `<div><b id="${unit}"></b><span id="${unit}-unit"></span></div>`)
  .join('');

const COUNTER_CARD = `
  <section id="card" class="counter-card" aria-labelledby="counter-name">
    <svg id="artwork" class="artwork" aria-hidden="true"></svg>
    <div class="card-title">
      <p id="counter-type" class="overline"></p>
      <h2 id="counter-name" dir="auto"></h2>
    </div>
    <svg class="ring" viewBox="0 0 100 100" aria-hidden="true">
      <circle class="ring-track" cx="50" cy="50" r="45"/>
      <circle id="ring-progress" class="ring-progress" cx="50" cy="50" r="45" pathLength="1"/>
      <svg id="counter-icon" x="31" y="31" width="38" height="38"><path id="counter-icon-path"/></svg>
    </svg>
    <div id="time-tiles" class="time-tiles" role="timer">${TIME_TILES}</div>
    <p id="figure" class="figure"><span id="figure-text"></span> <small id="figure-unit"></small></p>
    <div class="card-footer">
      <p><b id="caption"></b><span id="event-time"></span></p>
      <button id="add-to-calendar" class="button on-gradient" hidden>${renderIcon(faCalendarPlus)}Add to calendar</button>
    </div>
  </section>`;

function renderJoinSection(settings: SiteSettings) {
  return `
  <section class="join">
    <p id="full-notice" class="notice">This counter is full for now. The invite still works once its owner makes room.</p>
    <a id="open-app" class="button primary">Open in Countalong</a>
    <div class="panel install">
      <h2>New to Countalong?</h2>
      <ol>
        <li>Get the free app. We copy this invite for you on the way.</li>
        <li>Pick a name and paste the invite. No account needed.</li>
      </ol>
      ${renderStoreLinks(settings)}
    </div>
    <ul class="panel facts">
      <li>${renderIcon(faEye)}You join as<b id="role" class="pill"></b></li>
      <li>${renderIcon(faUserGroup)}Counting along<span id="member-count" class="secondary"></span></li>
    </ul>
    <div class="panel scan">
      <canvas id="qr-code" role="img" aria-label="QR code of this invite"></canvas>
      <div>
        <h2>On a computer?</h2>
        <p class="secondary">Scan this with your phone’s camera to join there.</p>
      </div>
    </div>
  </section>`;
}

export function createInvitePage(settings: SiteSettings): Page {
  return {
    title: 'You’re invited',
    description: 'Someone wants to count along with you. No account needed.',
    html: `
<main>
  <div id="loading" class="message" role="status">
    <span class="spinner"></span>
    <p class="secondary">Opening your invite…</p>
    <noscript>Turn on JavaScript to see it, or paste this link into the Countalong app.</noscript>
  </div>
  <div id="invite" class="invite" hidden>
    <div class="intro">
      <span id="owner-initial" class="avatar" aria-hidden="true"></span>
      <h1><bdi id="owner-name"></bdi> invited you</h1>
      <p id="role-description" class="secondary"></p>
    </div>
    ${COUNTER_CARD}
    ${renderJoinSection(settings)}
  </div>
  <div id="invalid" class="message" hidden>
    ${renderMessage(faLinkSlash, 'Invite expired or revoked', 'Ask the person who sent it for a new link.')}
  </div>
  <div id="incomplete" class="message" hidden>
    ${renderMessage(faLink, 'This link is incomplete', 'Part of it went missing on the way. Copy the whole link, or ask for it again.')}
  </div>
  <div id="unreachable" class="message" hidden>
    ${renderMessage(faWifi, 'Can’t load the invite', 'Check your connection and try again.')}
    <button id="retry" class="button primary">Try again</button>
  </div>
  <script type="module" src="${SCRIPT_FILE_NAME}"></script>
</main>`,
  };
}
