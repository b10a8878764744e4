import {isMetreUnit} from '../scan/vocabulary';
import type {Token} from '../value/token';

const MAX_DMS_HEADING_TOKEN_COUNT = 8;

function isConjunctionLetter(tokens: readonly Token[], index: number): boolean {
  const {text, gap} = tokens[index];
  return (
    /^[eoy]$/.test(text) &&
    gap === 'space' &&
    tokens[index + 1]?.gap === 'space' &&
    tokens[index - 1].text.length > 1
  );
}

/** True for the height `Z`, the `N` of zone `22N`, and a numbering column's `N` or `S/N`. */
function isOtherLetter(tokens: readonly Token[], index: number): boolean {
  const {text, gap, cellIndex} = tokens[index];
  if (!/^[nsz]$/i.test(text)) {
    return false;
  }
  const followsNumber = gap !== 'cell' && tokens[index - 1].type === 'number';
  const opensLine =
    cellIndex === 0 &&
    tokens.slice(0, index).every(token => token.text.length === 1);
  const hasLaterLatitude = () =>
    tokens.some(
      (token, other) =>
        other > index &&
        token.axisWord?.axis === 'lat' &&
        token.gap !== 'none' &&
        (token.cellIndex > 0 || other > index + 2 || tokens[1]?.text === '/'),
    );
  return /z/i.test(text) || followsNumber || (opensLine && hasLaterLatitude());
}

/** True for the `S` of `D M S` and of `Lat D, Lat M, Lat S`. */
function isSecondsLetter(tokens: readonly Token[], index: number): boolean {
  if (tokens[index].key !== 's') {
    return false;
  }
  const keysBefore = tokens
    .slice(Math.max(0, index - MAX_DMS_HEADING_TOKEN_COUNT), index)
    .filter(({type, text}) => type === 'word' && text.length === 1)
    .map(token => token.key);
  return /\b[dg] m$/.test(keysBefore.join(' '));
}

/**
 * `Lengte (m)` and `Longitud (m)` are a side's length, and a leading `Est.` is
 * the station, provided that another word names their axis.
 */
function isLengthOrStation(tokens: readonly Token[], index: number): boolean {
  const {key} = tokens[index];
  const isLength =
    /^(?:lengte|longitud)$/.test(key) &&
    tokens[index + 1]?.type === 'symbol' &&
    isMetreUnit(tokens[index + 2]);
  return (
    (isLength || (key === 'est' && index === 0)) &&
    tokens.some(
      (token, other) => other !== index && token.axisWord?.axis === 'lng',
    )
  );
}

/** True if the word at `index` of a heading is only spelt like an axis word. */
export function isHomonym(tokens: readonly Token[], index: number): boolean {
  return [
    isConjunctionLetter,
    isOtherLetter,
    isSecondsLetter,
    isLengthOrStation,
  ].some(isKind => isKind(tokens, index));
}
