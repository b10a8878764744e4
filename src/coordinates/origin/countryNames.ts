import english from 'i18n-iso-countries/langs/en.json';
import chinese from 'i18n-iso-countries/langs/zh.json';

export type CountryNames = Record<string, string | string[] | undefined>;

const NAMES: Record<'en' | 'zh-Hans', CountryNames> = {
  en: {
    ...english.countries,
    // The dataset lists the formal name first for these.
    CN: 'China',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
  },
  'zh-Hans': chinese.countries,
};

export function hasCountryName(code: string): boolean {
  return code in NAMES.en;
}

/** Returns the name for an ISO 3166-1 alpha-2 `code`, or `code` if it is unknown. */
export function getCountryName(
  code: string,
  language: 'en' | 'zh-Hans',
): string {
  const names = NAMES[language][code] ?? code;
  return typeof names === 'string' ? names : names[0];
}
