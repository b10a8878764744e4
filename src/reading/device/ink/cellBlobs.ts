import {measureOverlap} from '../layout/textBox';
import {listAdjacentPairs} from '../../../util/statistics';
import {findBlobs} from './blobs';
import type {InkBlob} from './blobs';
import {getHeight} from './inkMap';
import type {Band, InkMap} from './inkMap';
import {isShortRule} from './rules';

// The narrowest gaps between cells, in band heights. A typewriter's space is
// nearly this wide, and wider beside a mark, which fills little of its pitch.
const CELL_GAP = 1.45;
const CELL_GAP_AFTER_MARK = 2;
/** Punctuation lies within this many band heights of a character. */
const MAX_PUNCTUATION_GAP = 0.6;

function groupBlobs(
  blobs: InkBlob[],
  band: Band,
  ruleXs: number[],
): InkBlob[][] {
  const groups = blobs.slice(0, 1).map(blob => [blob]);
  for (const [previous, blob] of listAdjacentPairs(blobs)) {
    const maxGap = previous.kind === 'tall' ? CELL_GAP : CELL_GAP_AFTER_MARK;
    if (
      blob.left - previous.right > maxGap * getHeight(band) ||
      ruleXs.some(x => x >= previous.right && x < blob.left)
    ) {
      groups.push([]);
    }
    groups[groups.length - 1].push(blob);
  }
  return groups;
}

/** Removes the dots that stand apart from all other ink. */
function removeSpecks(blobs: InkBlob[], band: Band): InkBlob[] {
  const maxGapPx = MAX_PUNCTUATION_GAP * getHeight(band);
  const isAttached = (blob: InkBlob, neighbor: InkBlob | undefined) =>
    neighbor && -measureOverlap(blob, neighbor) <= maxGapPx;
  return blobs.filter(
    (blob, index) =>
      blob.kind !== 'dot' ||
      isAttached(blob, blobs[index - 1]) ||
      isAttached(blob, blobs[index + 1]),
  );
}

/** Returns the blobs of each cell in `band`. `erasedRuleXs` are cell borders. */
export function findCellBlobs(
  ink: InkMap,
  band: Band,
  erasedRuleXs: number[],
): InkBlob[][] {
  const blobs = findBlobs(ink, band);
  const rules = blobs.filter(blob => isShortRule(blob, ink, band));
  const textBlobs = removeSpecks(
    blobs.filter(blob => !rules.includes(blob)),
    band,
  );
  return groupBlobs(textBlobs, band, [
    ...erasedRuleXs,
    ...rules.map(rule => rule.left),
  ]);
}
