import type {FakePlatform} from '../../../test/fakes/fakePlatform';
import {createElement} from '../createElement';
import {buildPhonePath, type PreviewPhoneOptions} from '../phoneOptions';

export interface PhoneFrame {
  element: HTMLElement;
  /** Updates the toolbar from the phone's current state. */
  refreshToolbar(): void;
}

/** A framed phone above controls for what happens outside the app. */
export function createPhoneFrame(
  title: string,
  options: PreviewPhoneOptions,
  onReinstall?: () => void,
): PhoneFrame {
  const iframe = createElement('iframe', {title, src: buildPhonePath(options)});
  const getPlatform = () => iframe.contentWindow?.fakePlatform;

  function createButton(
    label: string,
    onPress: (platform: FakePlatform) => void,
  ) {
    const button = createElement('button', {}, label);
    button.addEventListener('click', () => {
      const platform = getPlatform();
      if (platform) {
        onPress(platform);
        refreshToolbar();
      }
    });
    return button;
  }

  const offlineButton = createButton('Offline', ({connectivity}) =>
    connectivity.setConnected(!connectivity.isConnected),
  );
  const scanButton = createButton('Scan copied', ({qrScanner, clipboard}) =>
    qrScanner.fireScan(clipboard.text),
  );
  const linkButton = createButton('Open copied', ({links, clipboard}) =>
    links.fireUrl(clipboard.text),
  );
  const restartButton = createButton('Restart', ({connectivity}) => {
    iframe.src = buildPhonePath({
      ...options,
      isOffline: !connectivity.isConnected,
    });
  });

  function refreshToolbar() {
    const platform = getPlatform();
    offlineButton.ariaPressed = String(
      platform?.connectivity.isConnected === false,
    );
    linkButton.disabled = !platform?.clipboard.text;
    scanButton.disabled =
      linkButton.disabled || !platform?.qrScanner.isScanning;
  }

  const toolbar = createElement(
    'div',
    {className: 'toolbar'},
    offlineButton,
    scanButton,
    linkButton,
    restartButton,
  );
  if (onReinstall) {
    toolbar.append(createButton('Erase', onReinstall));
  }
  return {
    element: createElement(
      'section',
      {},
      createElement('h2', {}, title),
      iframe,
      toolbar,
    ),
    refreshToolbar,
  };
}
