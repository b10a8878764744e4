import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import {splitWhere} from '../../util/collections';
import {isBoundaryWord, isCornerWord} from '../scan/vocabulary';
import {tokenizeCells} from '../value/tokenize';
import {getLeadText} from './entry';
import type {Entry} from './entry';

const SENTENCE_BREAK_PATTERN = /\. (?=[A-Z][a-z]* [a-z])/;

function listLeadSentences(entry: Entry): string[] {
  return getLeadText(entry).split(SENTENCE_BREAK_PATTERN);
}

function startsSentence(previous: Entry, next: Entry): boolean {
  return previous.source !== next.source || listLeadSentences(next).length > 1;
}

function isCalledCorner(entry: Entry): boolean {
  return tokenizeCells(listLeadSentences(entry).slice(-1)).some(
    token => isCornerWord(token) || isBoundaryWord(token),
  );
}

/**
 * Finds a position such as a village's or a camp's, which has a sentence to
 * itself where the corners share one.
 */
export function findLandmarks(entries: readonly Entry[]): Entry[] {
  const sentences = splitWhere(
    entries.filter(entry => entry.source.line.isProse),
    startsSentence,
  );
  if (!sentences.some(({length}) => length >= MIN_POLYGON_POINT_COUNT)) {
    return [];
  }
  return sentences
    .filter(({length}) => length === 1)
    .flat()
    .filter(entry => !isCalledCorner(entry));
}
