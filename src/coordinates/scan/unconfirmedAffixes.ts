import type {Token} from '../value/token';
import type {ValueCandidate} from './findValueCandidates';
import type {Affix} from './readAffix';

export interface LineStyle {
  /** Returns the letters that stand alone anywhere on the page. */
  getPageLetters: () => ReadonlySet<string>;
  endsWithSuffix: boolean;
}

/** In tokens, from a corner's label to the end of its position. */
const MAX_LABEL_OFFSET = 30;

/** True for the E of corners D, E and F, and for a corner that is called North. */
function isCornerName(
  word: string,
  {isCompass, outerIndex}: Affix,
  {getPageLetters}: LineStyle,
): boolean {
  if (word.length > 1) {
    return isCompass && outerIndex === 0;
  }
  const isRomanTen =
    word === 'X' && outerIndex === 0 && getPageLetters().has('V');
  return (
    isRomanTen ||
    [-1, 1].some(offset =>
      getPageLetters().has(String.fromCharCode(word.charCodeAt(0) + offset)),
    )
  );
}

/** True for the E of the side `E-F`, and for an E that follows the position of corner D. */
function namesAdjacentCorner(
  tokens: readonly Token[],
  index: number,
  {getPageLetters}: LineStyle,
): boolean {
  const {text} = tokens[index];
  const next = tokens.at(index + 1);
  const startsLongerName =
    next?.gap === 'none' && (next.type === 'number' || next.text === '-');
  const previousLetter = String.fromCharCode(text.charCodeAt(0) - 1);
  const followsLabel = tokens
    .slice(Math.max(0, index - MAX_LABEL_OFFSET), index)
    .some(token => token.text === previousLetter && token.gap !== 'none');
  // The V of the labels V1 and V2 is no corner before W, since no U precedes it.
  const isLetteredSeries = () =>
    getPageLetters().has(String.fromCharCode(text.charCodeAt(0) - 2));
  return (
    text.length === 1 &&
    (startsLongerName || (followsLabel && isLetteredSeries()))
  );
}

/** Drops an outer word that the other value does not confirm: a label, or a remark. */
export function dropUnconfirmedAffixes(
  tokens: readonly Token[],
  first: ValueCandidate,
  second: ValueCandidate,
  style: LineStyle,
): [ValueCandidate, ValueCandidate] {
  if (first.suffix || second.prefix) {
    // Row N of `N 10.3 W 10.4 N` has a letter to spare.
    const hasSpareLabel =
      second.suffix &&
      first.prefix?.outerIndex === 0 &&
      isCornerName(tokens[0].text, first.prefix, style);
    return [hasSpareLabel ? {...first, prefix: undefined} : first, second];
  }
  const {prefix} = first;
  const {suffix} = second;
  const isLabel =
    prefix && isCornerName(tokens[prefix.outerIndex].text, prefix, style);
  // "Lat/Long:" names both axes.
  const isCaption =
    prefix &&
    tokens
      .slice(Math.max(0, prefix.outerIndex - 3), prefix.outerIndex)
      .some(token => token.axisWord);
  const next = suffix && tokens[suffix.outerIndex + 1];
  const isRemark =
    suffix?.isCompass &&
    suffix.distance > 0 &&
    next !== undefined &&
    next.type !== 'symbol' &&
    !(suffix.distance === 1 && next.gap === 'cell');
  const isOtherCorner =
    suffix &&
    suffix.distance > 0 &&
    namesAdjacentCorner(tokens, suffix.outerIndex, style);
  return [
    isLabel || isCaption ? {...first, prefix: undefined} : first,
    isRemark || isOtherCorner ? {...second, suffix: undefined} : second,
  ];
}
