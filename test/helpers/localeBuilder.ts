import type {LocaleSettings} from '../../lib/Platform/system';
import {FakeLocale} from '../fakes/fakeSystem';

/** `en-US` in UTC with a 12-hour clock, unless overridden. */
export function createLocale(
  overrides: Partial<LocaleSettings> = {},
): LocaleSettings {
  return {...new FakeLocale().getLocaleSettings(), ...overrides};
}
