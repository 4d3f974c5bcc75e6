import {faCompass} from '@fortawesome/free-solid-svg-icons/faCompass';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import type {SiteSettings} from '../siteSettings';
import type {Page} from './documentMarkup';
import {renderMessage, renderStoreLinks} from './sharedMarkup';

export function createHomePage(settings: SiteSettings): Page {
  const title = 'Count together';
  const description =
    'Counters, countdowns and streaks, live on everyone’s phone. No account needed.';
  return {
    title,
    description,
    html: `<main class="message">${renderMessage(faUsers, title, description)}${renderStoreLinks(settings)}</main>`,
  };
}

export function createPolicyPage(
  title: string,
  policyHtml: string,
  {SUPPORT_EMAIL}: SiteSettings,
): Page {
  return {
    title,
    description: `Countalong: ${title}`,
    html: `<main class="policy">${policyHtml.replaceAll('SUPPORT_EMAIL', SUPPORT_EMAIL)}</main>`,
  };
}

const NOT_FOUND_TITLE = 'Page not found';
const NOT_FOUND_TEXT =
  'If someone sent you this link, it may have been cut short. Ask them to send it again.';

export const NOT_FOUND_PAGE: Page = {
  title: NOT_FOUND_TITLE,
  description: NOT_FOUND_TEXT,
  html: `<main class="message">${renderMessage(faCompass, NOT_FOUND_TITLE, NOT_FOUND_TEXT)}</main>`,
};
