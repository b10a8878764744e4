import {lookUpMisreadName, lookUpName} from './nameIndex';

const WORD_PATTERN = /[A-Za-z][A-Za-z01]*[A-Za-z0]|[A-Za-z\u4e00-\u9fff]/g;
const MAX_NAME_WORD_COUNT = 8;
const MAX_NAME_LENGTH = 32;
const MAX_RUN_LENGTH = 120;
const MIN_RUN_LENGTH = 10;
const MIN_EMBEDDED_NAME_LENGTH = 7;
const MIN_NAME_LENGTH = 4;
const TITLE_END_PATTERN =
  /(?:republi[a-z]{1,3}|government|state)(?:of|du|de|del|do|da)?$/;

interface NameMatch {
  codes: string[];
  length: number;
}

/** Returns the longest name that begins at `parts[start]`. */
function matchLongestName(
  parts: ArrayLike<string>,
  start: number,
  maxPartCount: number,
): NameMatch | undefined {
  let match: NameMatch | undefined;
  let key = '';
  for (
    let length = 1;
    length <= maxPartCount &&
    start + length <= parts.length &&
    key.length < MAX_NAME_LENGTH;
    length++
  ) {
    key += parts[start + length - 1];
    const codes = lookUpName(key);
    match = codes ? {codes, length} : match;
  }
  return match;
}

/** Searches words that ran together. A short name needs "Republic of" or a capital. */
function findEmbeddedCodes(word: string, key: string): string[] {
  const codes: string[] = [];
  for (let start = 0; start < Math.min(key.length, MAX_RUN_LENGTH); start++) {
    const match = matchLongestName(key, start, MAX_NAME_LENGTH);
    if (
      !match ||
      match.length < MIN_NAME_LENGTH ||
      word[start] === key[start]
    ) {
      continue;
    }
    const isDelimited =
      /[a-z]/.test(word[start + 1]) &&
      !/[a-z]/.test(word.charAt(start + match.length));
    if (
      match.length >= MIN_EMBEDDED_NAME_LENGTH ||
      isDelimited ||
      TITLE_END_PATTERN.test(key.slice(0, start))
    ) {
      codes.push(...match.codes);
      start += match.length - 1;
    }
  }
  return codes;
}

/** Lists the countries that `text` names. `text` keeps its case and has no accents. */
export function findCountryCodes(text: string): string[] {
  const words: string[] = text.match(WORD_PATTERN) ?? [];
  const keys = words.map(word =>
    word.toLowerCase().replace(/0/g, 'o').replace(/1/g, 'i'),
  );
  const hasCapitals = /[A-Z]/.test(text);
  const codes: string[] = [];
  for (let index = 0; index < words.length; index++) {
    const key = keys[index];
    const mayBeName =
      !hasCapitals ||
      !/^[a-z]/.test(words[index]) ||
      key.length >= MIN_EMBEDDED_NAME_LENGTH + 1;
    const match = mayBeName
      ? matchLongestName(keys, index, MAX_NAME_WORD_COUNT)
      : undefined;
    if (match) {
      codes.push(...match.codes);
      index += match.length - 1;
    } else {
      const misreadCodes =
        key.length <= MAX_NAME_LENGTH && words[index] !== key
          ? lookUpMisreadName(key)
          : undefined;
      codes.push(
        ...(misreadCodes ??
          (key.length >= MIN_RUN_LENGTH
            ? findEmbeddedCodes(words[index], key)
            : [])),
      );
    }
  }
  return codes;
}
