import {defineString} from 'firebase-functions/params';
import {z} from 'zod';

/** These patterns exclude every character that HTML would need escaped. */
export const siteSettingsSchema = z.object({
  SUPPORT_EMAIL: z.string().regex(/^[\w.+-]+@[\w.-]+$/),
  APPLE_TEAM_ID: z.string().regex(/^[A-Z0-9]{10}$/),
  APP_STORE_ID: z.string().regex(/^\d+$/),
  /** SHA-256 fingerprints of the Android signing certificates, comma-separated. */
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(text => text.split(',').map(part => part.trim().toUpperCase()))
    .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/))),
});

export type SiteSettings = z.output<typeof siteSettingsSchema>;

/** Declares the settings, so that a deployment asks for missing ones. Returns their reader. */
export function defineSiteSettings(): () => SiteSettings {
  const parameters = Object.keys(siteSettingsSchema.shape).map(name =>
    defineString(name),
  );
  return () =>
    siteSettingsSchema.parse(
      Object.fromEntries(
        parameters.map(parameter => [parameter.name, parameter.value()]),
      ),
    );
}
