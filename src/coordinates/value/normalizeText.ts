const SPECIAL_CHARACTER_PATTERN = /[^\t -_a-~°]/;

/**
 * Applied before NFKC, which would turn `º` into `o`, split `″` in two, and
 * join `①` or a footnote's `¹` to the number beside it. The code points from
 * U+F000 up are the Symbol font's marks, as copied from a PDF.
 */
const UNICODE_REPLACEMENTS: [RegExp, string][] = [
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, ''],
  [/ ?\u030a|[º˚⁰ᵒ∘◦\uf0b0]/g, '°'],
  [/ \u0301|[`’‘´′ʹʼ‛＇\uf0a2]/g, "'"],
  [/[”“″ʺ˝„‟＂〃〞¨\uf0b2]/g, '"'],
  [/[−‐‑‒–—―﹣]/g, '-'],
  [/[①-⑳]/g, ' $& '],
  [/([\d°'"])[¹²³⁴-⁹]+/g, '$1 '],
  [/(\d) ?度/g, '$1°'],
  [/(\d) ?分/g, "$1'"],
  [/(\d) ?秒/g, '$1"'],
  [/[、，]/g, ', '],
  [/。/g, '. '],
];

/** Maps every spelling of the degree, minute and second marks to `° ' "`. */
export function normalizeText(text: string): string {
  const composedText = SPECIAL_CHARACTER_PATTERN.test(text)
    ? UNICODE_REPLACEMENTS.reduce(
        (result, [pattern, replacement]) =>
          result.replace(pattern, replacement),
        text,
      ).normalize('NFKC')
    : text;
  return composedText.includes("''")
    ? composedText.replace(/''/g, '"')
    : composedText;
}

export function removeAccents(text: string): string {
  return SPECIAL_CHARACTER_PATTERN.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : text;
}

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  return removeAccents(text.toLowerCase());
}

/** Rewrites `W.G.S.` as `WGS`, so that its letters are not taken for hemispheres. */
export function joinAcronyms(text: string): string {
  return text.replace(
    /\b(?:W\.G\.S|U\.T\.M|P\.S\.A\.D|S\.A\.D|N\.A\.D|P\.R\.S|G\.P\.S)\b\.?/g,
    acronym => acronym.replace(/\./g, ''),
  );
}
