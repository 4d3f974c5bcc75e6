import {SECOND_MS} from '../../../lib/Domain/durations';
import type {FakePlatform} from '../../../test/fakes/fakePlatform';
import {createElement} from '../createElement';

const BANNER_DURATION_MS = 8 * SECOND_MS;

/** Fires triggers when they are due, and shows the latest notification as a banner that opens its counter. */
export function showNotificationBanners({push, clock}: FakePlatform): void {
  setInterval(() => push.fireDueTriggers(clock.getNowMs()), SECOND_MS);

  push.displays.subscribe(({counterId, title, body}) => {
    const banner = createElement(
      'button',
      {className: 'notification-banner'},
      createElement('img', {src: '/icon.svg', alt: ''}),
      createElement('strong', {}, title),
      createElement('span', {}, body),
    );
    banner.addEventListener('click', () => {
      banner.remove();
      push.fireOpen(counterId);
    });
    document.getElementById('notifications')?.replaceChildren(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  });
}
