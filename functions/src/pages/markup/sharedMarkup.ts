import type {IconDefinition} from '@fortawesome/free-solid-svg-icons';
import {APPLICATION_ID} from '../../../../lib/Domain/storeIdentifiers';
import {PALETTES} from '../../../../styles/palettes';
import type {SiteSettings} from '../siteSettings';

export const APP_ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-28 -28 156 156" aria-hidden="true">
  <linearGradient id="brand" x2="0.8" y2="1">
    <stop stop-color="${PALETTES.navy.base}"/><stop offset="1" stop-color="${PALETTES.navy.dark}"/>
  </linearGradient>
  <rect x="-28" y="-28" width="156" height="156" rx="38" fill="url(#brand)"/>
  <g fill="none" stroke="#fff" stroke-linecap="round" stroke-width="13">
    <circle cx="50" cy="50" r="43" stroke-opacity="0.22"/>
    <path d="M50 7A43 43 0 1 1 7 50"/>
    <path d="M50 33V67M33 50H67" stroke-width="8"/>
  </g>
</svg>`;

export function renderIcon({icon: [width, height, , , path]}: IconDefinition) {
  return `<svg class="icon" viewBox="0 0 ${width} ${height}" aria-hidden="true"><path d="${path}"/></svg>`;
}

export function renderMessage(
  icon: IconDefinition,
  title: string,
  text: string,
) {
  return `
    <span class="message-icon">${renderIcon(icon)}</span>
    <h1>${title}</h1>
    <p class="secondary">${text}</p>`;
}

export function renderStoreLinks({APP_STORE_ID}: SiteSettings) {
  return `
    <div class="stores">
      <a class="button tinted" href="https://apps.apple.com/app/id${APP_STORE_ID}">App Store</a>
      <a class="button tinted" href="https://play.google.com/store/apps/details?id=${APPLICATION_ID}">Google Play</a>
    </div>`;
}
