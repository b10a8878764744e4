const KEYWORD_PATTERN =
  /(longitud(?=este)|latitude?|longitude?|parall[eè]le?|m[eé]ridi[ae]n|noorderbreedte|westerlengte|degrees|minutes|seconds|v[eé]rtice|point|corner|beacon|punto?|ponto|azimut[eh]?|bearing|rumbo)/i;
const DIRECTION_WORD_PATTERN =
  /^(?:north|south|east|west|norte|nord|sud|sur|sul|ouest|oeste|leste|este(?!t)|est)/i;
const DIRECTION_LETTER_PATTERN = /^(?:[NSEW](?=[a-z]{2})|L[SU]|B[TB])/;

function splitOffDirection(word: string): string[] {
  const direction = (DIRECTION_WORD_PATTERN.exec(word) ??
    DIRECTION_LETTER_PATTERN.exec(word))?.[0];
  return direction ? [direction, word.slice(direction.length)] : [word];
}

/**
 * Restores the spaces that matter in words that the reader ran together:
 * `Wandlatitude` after an angle gives `W`, `and`, `latitude`.
 */
export function splitRunOnWord(word: string, followsAngle: boolean): string[] {
  return word
    .split(KEYWORD_PATTERN)
    .flatMap((part, index) => {
      const isKeyword = index % 2 === 1;
      return !isKeyword && (followsAngle || index > 0)
        ? splitOffDirection(part)
        : part;
    })
    .flatMap(part => part.replace(/([a-z])([A-Z])/g, '$1 $2').split(' '))
    .filter(part => part !== '');
}
