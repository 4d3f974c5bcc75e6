import type {PlatformOptions} from '../../test/fakes/fakePlatform';

export const LARGE_FONT_SCALE = 1.5;

/** Configures one phone of the preview. Travels as JSON in the page's `options` parameter. */
export interface PreviewPhoneOptions extends PlatformOptions {
  /** Names the phone's storage, keychain and Auth session in the browser. */
  phoneId: string;
  portOffset: number;
  /** The system's text size setting; 1 is the default size. */
  fontScale?: number;
  /** True shows system prompts for a person to answer; false answers them from the fakes. */
  isInteractive?: boolean;
}

export function buildPhonePath(options: PreviewPhoneOptions): string {
  return `/phone.html?${new URLSearchParams({options: JSON.stringify(options)})}`;
}
