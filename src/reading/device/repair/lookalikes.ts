/** Characters that share a shape with a digit, so that only context tells them apart. */
const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
};

/** Digits that the recognizer gives for a hemisphere letter or a lettered label. */
const LETTER_BY_LOOKALIKE: Record<string, string> = {
  0: 'O',
  1: 'I',
  l: 'I',
  5: 'S',
  8: 'B',
};

export const DIGIT_LOOKALIKES = Object.keys(DIGIT_BY_LOOKALIKE).join('');
export const LETTER_LOOKALIKES = Object.keys(LETTER_BY_LOOKALIKE).join('');

export function convertToDigit(char: string): string {
  return DIGIT_BY_LOOKALIKE[char] ?? char;
}

/** Returns a capital. An upright stroke is the label I, or the L of LU or W.L. */
export function convertToLetter(
  char: string,
  isInAbbreviation: boolean,
): string {
  const letter = LETTER_BY_LOOKALIKE[char];
  return letter === 'I' && isInAbbreviation
    ? 'L'
    : (letter ?? char.toUpperCase());
}

/** True for characters that differ only in case, or are lookalikes of one digit. */
export function areLookalikes(a: string, b: string): boolean {
  return (
    a.toUpperCase() === b.toUpperCase() ||
    convertToDigit(a) === convertToDigit(b)
  );
}
