import {z} from 'zod';
import {defineSingleton} from '../storage/records';

const settingsSchema = z.object({
  /** Absent until the user picks one; the phone's language applies meanwhile. */
  language: z.enum(['en', 'zh-Hans']).optional(),
  units: z.enum(['metric', 'imperial']),
  syncEnabled: z.boolean(),
  lastSyncAt: z.iso.datetime().optional(),
  /** True once the user has agreed to send route end points to the server. */
  isRouteServerAllowed: z.boolean(),
  /** The API key is in the SecretStore. */
  readingServer: z.object({
    isEnabled: z.boolean(),
    url: z.string(),
    model: z.string(),
  }),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Language = NonNullable<Settings['language']>;
export type UnitSystem = Settings['units'];

export const settingsCollection = defineSingleton('settings', settingsSchema);

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  syncEnabled: false,
  isRouteServerAllowed: false,
  readingServer: {isEnabled: false, url: '', model: ''},
};

/** Maps a locale such as "zh-Hans-CN" or "nl_SR" to a supported language. */
export function matchLanguage(locale: string): Language {
  return /^zh([-_]|$)/i.test(locale) ? 'zh-Hans' : 'en';
}
