import {z} from 'zod';
import type {AppConfig} from './platformServices';

const requiredText = z.string('is missing').trim().min(1, 'is missing');

function createUrlSetting(pattern: RegExp, expectedFormat: string) {
  return requiredText
    .transform(url => url.replace(/\/+$/, ''))
    .pipe(z.string().regex(pattern, `must be ${expectedFormat}`));
}

const settingsSchema = z.object({
  FIREBASE_API_KEY: requiredText,
  FIREBASE_PROJECT_ID: requiredText,
  FIREBASE_APP_ID: requiredText,
  // App Links and Universal Links verify a host, so this URL has no port or path.
  LINK_ORIGIN: createUrlSetting(
    /^https:\/\/[a-z\d.-]+$/,
    'https://HOST in lower case, without a port or path',
  ),
  API_ORIGIN: createUrlSetting(/^https:\/\/[^\s?#@]+$/, 'an https:// URL'),
  SUPPORT_EMAIL: requiredText.pipe(z.email('must be an e-mail address')),
});

export const RELEASE_SETTING_NAMES = settingsSchema.keyof().options;

export interface ReleaseSettings {
  config: AppConfig;
  firebaseOptions: {apiKey: string; projectId: string; appId: string};
}

/** Throws an error that names every missing or invalid setting. */
export function parseReleaseSettings(
  environment: Record<string, string | undefined>,
): ReleaseSettings {
  const {data, error} = settingsSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(
      `Invalid release settings (see sample.env): ${problems.join('; ')}`,
    );
  }
  return {
    config: {
      linkOrigin: data.LINK_ORIGIN,
      apiOrigin: data.API_ORIGIN,
      supportEmail: data.SUPPORT_EMAIL,
    },
    firebaseOptions: {
      apiKey: data.FIREBASE_API_KEY,
      projectId: data.FIREBASE_PROJECT_ID,
      appId: data.FIREBASE_APP_ID,
    },
  };
}
