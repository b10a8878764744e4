import english from 'i18n-iso-countries/langs/en.json';
import spanish from 'i18n-iso-countries/langs/es.json';
import french from 'i18n-iso-countries/langs/fr.json';
import indonesian from 'i18n-iso-countries/langs/id.json';
import dutch from 'i18n-iso-countries/langs/nl.json';
import portuguese from 'i18n-iso-countries/langs/pt.json';
import chinese from 'i18n-iso-countries/langs/zh.json';
import {createLazy} from '../../util/collections';
import {foldText} from '../value/normalizeText';
import type {CountryNames} from './countryNames';
import {AMBIGUOUS_NAME_PATTERN, PLACE_NAMES} from './placeNames';

const MIN_FUZZY_LENGTH = 8;

function createNameKey(name: string): string {
  return foldText(name).replace(/[^a-z\u4e00-\u9fff]/g, '');
}

function listNames(): [code: string, name: string][] {
  const languages: CountryNames[] = [
    ...[english, dutch, french, spanish, indonesian, chinese].map(
      language => language.countries,
    ),
    // The dataset has the two Congos reversed in Portuguese.
    {...portuguese.countries, CD: [], CG: []},
    Object.fromEntries(
      Object.entries(PLACE_NAMES).map(([code, names]) => [
        code,
        names.split(', '),
      ]),
    ),
  ];
  return languages.flatMap(language =>
    Object.entries(language).flatMap(([code, names = []]) =>
      [names].flat().map((name): [string, string] => [code, name]),
    ),
  );
}

/** Returns `key` once for each letter, with that letter masked. */
function listMaskedKeys(key: string): string[] {
  return key.length < MIN_FUZZY_LENGTH
    ? []
    : [...key].map(
        (_, index) => `${key.slice(0, index)}?${key.slice(index + 1)}`,
      );
}

const getCodesByKey = createLazy(() => {
  const codesByKey = new Map<string, string[]>();
  for (const [code, name] of listNames()) {
    const key = createNameKey(name);
    if (!AMBIGUOUS_NAME_PATTERN.test(key)) {
      codesByKey.set(key, [...new Set(codesByKey.get(key)).add(code)]);
    }
  }
  return codesByKey;
});

/** Covers the mining countries only, which keeps false matches and the index small. */
const getCodesByMaskedKey = createLazy(
  () =>
    new Map(
      [...getCodesByKey()]
        .filter(([, codes]) => codes[0] in PLACE_NAMES)
        .flatMap(([key, codes]) =>
          listMaskedKeys(key).map(maskedKey => [maskedKey, codes] as const),
        ),
    ),
);

export function lookUpName(key: string): string[] | undefined {
  return getCodesByKey().get(key);
}

/** Looks up a long name in which one letter is wrong. */
export function lookUpMisreadName(key: string): string[] | undefined {
  return listMaskedKeys(key)
    .map(maskedKey => getCodesByMaskedKey().get(maskedKey))
    .find(Boolean);
}
