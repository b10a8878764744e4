import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import {getLineText} from '../scan/line';
import {isCornerWord} from '../scan/vocabulary';
import {foldText} from '../value/normalizeText';
import {getLeadText} from './entry';
import type {Entry} from './entry';

/** What papers call a point that locates the claim and is not one of its corners. */
const REFERENCE_POINT_TERMS = [
  'tie[ -]?(?:point|line)|tied to|reference(?! ?(?::|no\\b|number))|control point|base(?: station|$)|bench ?mark|trig|centroid|cent(?:re|er)(?! ?line| of the (?:river|road|creek))|bllm',
  'referentie ?punt|aansluitpunt|aanknopingspunt|vast punt|middelpunt',
  'repere|rattachement|point central',
  'referencia(?! ?:)|amarre|arcifinio|punto (?:medio|de control|de interes)|centro',
  'amarracao',
  'titik (?:ikat|tengah|referensi|acuan)',
];
const REFERENCE_POINT_PATTERN = new RegExp(
  `\\b(?:${REFERENCE_POINT_TERMS.join('|')})|中心|控制点|参考点`,
);
const CANCELLATION_PATTERN =
  /\b(?:cancell?(?:ed|ad[oa])|deleted|superseded|void\b|vervallen|geschrapt|annule|supprime|anulad[oa]|eliminad[oa]|dihapus|batal\b)|作废|取消|删除/;
const MAX_CONTEXT_LENGTH = 160;
/** A longer remark may only say that the corner lies near a reference point. */
const MAX_REMARK_WORD_COUNT = 4;

export function isCalledReference(entry: Entry, title: string): boolean {
  const {line, pairs} = entry.source;
  const sentence = getLeadText(entry)
    .slice(-MAX_CONTEXT_LENGTH)
    .split(/[a-z]{4}\. |;/)
    .pop();
  const context =
    line.isProse || pairs.length !== 1 ? sentence : getLineText(line);
  return REFERENCE_POINT_PATTERN.test(foldText(`${title} ${context}`));
}

/** True for a table row whose own short remark is "tie point" or the like. */
export function hasReferenceRemark({source: {line}}: Entry): boolean {
  const text = foldText(getLineText(line));
  const wordCount = text.match(/[a-z]{3,}/g)?.length ?? 0;
  return (
    wordCount <= MAX_REMARK_WORD_COUNT && REFERENCE_POINT_PATTERN.test(text)
  );
}

export function isCancelledRow({source: {line, pairs}}: Entry): boolean {
  return (
    pairs.length === 1 && CANCELLATION_PATTERN.test(foldText(getLineText(line)))
  );
}

/** Finds the rows typed "Shaft" or "Camp" in a table where others are typed "Corner". */
export function findRowsOfOtherType(entries: readonly Entry[]): Entry[] {
  const typeWords = entries.map(({source: {line}, lead}) =>
    line.tokens
      .slice(lead.start, lead.end)
      .filter(({type, text}) => type === 'word' && text.length > 2),
  );
  if (typeWords.some(words => words.length !== 1)) {
    return [];
  }
  const otherRows = entries.filter(
    (_, index) => !isCornerWord(typeWords[index][0]),
  );
  return entries.length - otherRows.length >= MIN_POLYGON_POINT_COUNT
    ? otherRows
    : [];
}
