/** Entry point of one phone in the browser preview. */
import {createRoot} from 'react-dom/client';
import {App} from '../../../App';
import {FakePlatform} from '../../../test/fakes/fakePlatform';
import type {PreviewPhoneOptions} from '../phoneOptions';
import {
  emulateBackButton,
  emulateTextScaling,
  exposeHitSlop,
  watchColourScheme,
} from './nativeBehaviours';
import {showNotificationBanners} from './notificationBanners';
import {createPreviewServices} from './previewServices';
import {addSystemPrompts} from './systemPrompts';

async function launchPhone(options: PreviewPhoneOptions): Promise<void> {
  const platform = new FakePlatform(options);
  const services = await createPreviewServices(platform, options);
  window.setUpPlatform?.(platform);
  window.fakePlatform = platform;

  emulateBackButton();
  emulateTextScaling(options.fontScale ?? 1);
  exposeHitSlop();
  watchColourScheme();
  showNotificationBanners(platform);

  createRoot(document.getElementById('root')!).render(
    <App
      services={
        options.isInteractive ? addSystemPrompts(services, platform) : services
      }
    />,
  );
}

launchPhone(
  JSON.parse(new URLSearchParams(location.search).get('options') ?? '{}'),
);
