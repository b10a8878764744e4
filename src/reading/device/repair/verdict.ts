import {groupBy} from '../../../util/collections';
import {computeMean, sortBy} from '../../../util/statistics';
import type {Reading} from '../recognition/recognizer';
import {applyFormat} from './columnFormat';
import type {ColumnFormat} from './columnFormat';
import {isPlausibleDeviation} from './deviation';
import {hasMalformedAngle} from './notation';

export interface Verdict {
  text: string;
  isDoubtful: boolean;
}

/** What the rest of the page says about a cell. */
export interface CellContext {
  format?: ColumnFormat;
  /** True on a soft or worn page, where even confident readings can be wrong. */
  isPoorPage?: boolean;
}

interface Vote extends Reading {
  /** False for a reading that cannot be what is printed. */
  isPlausible: boolean;
  /** True when the reading cannot be accepted on its confidence alone. */
  needsConfirmation: boolean;
}

export const SINGLE_READING_CONFIDENCE = 0.98;
/** The mean confidence that confirms a value when one, two or three readings agree. */
const MIN_CONFIDENCES = [SINGLE_READING_CONFIDENCE, 0.93, 0.85];

/** With no column to check it against, such a number is always read twice. */
const COORDINATE_PATTERN = /\d°|\d{6}|(?<![\d.])\d+[.,]\d{4}/;

/** Separates two decimals, whether or not the space after it was read. */
const PAIR_COMMA_PATTERN = /(?<=\.\d{4,9}),(?=\d+\.\d{4})/g;

/** Returns the characters that decide a cell's value, without spelling variants. */
export function getValueKey(text: string): string {
  const parts =
    text
      .replace(PAIR_COMMA_PATTERN, ' ')
      .match(/-?\d(?:[.,]?\d)*|(?<![a-z])[a-z]{1,2}(?![a-z])/gi) ?? [];
  const isProse = /[a-z]{3}/i.test(text);
  return parts
    .filter(part => !isProse || /\d/.test(part))
    .join('')
    .replace(/,/g, '.')
    .toUpperCase();
}

function hasMinoritySign(text: string, {texts}: ColumnFormat): boolean {
  const isNegative = text.startsWith('-');
  const sameSignCount = texts.filter(
    other => other.startsWith('-') === isNegative,
  ).length;
  return 2 * sameSignCount <= texts.length;
}

/** A mark before a number may be a faded minus, unless it is the column's only one. */
function hasAmbiguousSign(text: string, {texts}: ColumnFormat): boolean {
  const markedTexts = texts.filter(other => /^[-.,:·~_=] ?\d/.test(other));
  return (
    /^[.,:·~_=] ?\d/.test(text) && markedTexts.some(other => other !== text)
  );
}

function createVote(reading: Reading, format: ColumnFormat | undefined): Vote {
  const formattedText = format && applyFormat(reading.text, format);
  const text = formattedText ?? reading.text;
  const isReadable = text !== '' && !hasMalformedAngle(text);
  if (!format) {
    return {
      ...reading,
      isPlausible: isReadable,
      needsConfirmation: reading.hasUnreadInk || COORDINATE_PATTERN.test(text),
    };
  }
  return {
    ...reading,
    text,
    isPlausible:
      isReadable &&
      !hasAmbiguousSign(reading.text, format) &&
      (formattedText !== undefined || isPlausibleDeviation(text, format)),
    needsConfirmation:
      reading.hasUnreadInk ||
      formattedText === undefined ||
      getValueKey(text) !== getValueKey(reading.text) ||
      hasMinoritySign(text, format),
  };
}

function computeErrorProbability(votes: Vote[]): number {
  return votes.reduce((product, vote) => product * (1 - vote.confidence), 1);
}

/** `votes` agree, and the most confident comes first. */
function areConfident(votes: Vote[], isPoorPage: boolean): boolean {
  const confidences = votes.map(vote => vote.confidence);
  // A worn digit reads wrongly at every scale, but seldom with full confidence.
  return (
    computeMean(confidences) >= MIN_CONFIDENCES[votes.length - 1] &&
    (!isPoorPage || confidences[0] >= SINGLE_READING_CONFIDENCE)
  );
}

/**
 * Chooses among the readings of one cell. The result is always one of them,
 * and is doubtful unless every plausible reading gives the same value.
 */
export function judgeReadings(
  readings: Reading[],
  {format, isPoorPage = false}: CellContext,
): Verdict {
  const votes = sortBy(
    readings.map(reading => createVote(reading, format)),
    vote => -vote.confidence,
  );
  const groups = groupBy(
    votes.filter(vote => vote.isPlausible),
    vote => getValueKey(vote.text),
  );
  const [winners] = sortBy([...groups.values()], computeErrorProbability);
  if (!winners) {
    return {text: votes[0].text, isDoubtful: true};
  }
  const needsConfirmation =
    isPoorPage || winners[0].needsConfirmation || votes.length > 1;
  const isConfirmed =
    groups.size === 1 &&
    (winners.length > 1 || !needsConfirmation) &&
    areConfident(winners, isPoorPage);
  return {text: winners[0].text, isDoubtful: !isConfirmed};
}
