import {getWidth} from '../layout/textBox';
import type {Span} from '../layout/textBox';
import {getHeight} from './inkMap';
import type {Band, InkMap} from './inkMap';

/** `tall` is one or more digits or letters; `raised` is a mark such as ° or '. */
export type BlobKind = 'tall' | 'raised' | 'dash' | 'dot';

/** Adjacent columns of an ink map that all hold ink. */
export interface InkBlob extends Span, Band {
  kind: BlobKind;
}

/** As a share of the stroke level. Low enough for a hairline or a faded minus. */
const INK_LEVEL = 0.33;
/** A smaller bounding box, in pixels, is noise. */
const MIN_BLOB_AREA = 4;

// Lengths in band heights; positions from 0 at the band's top to 1 at its bottom.
const MAX_MARK_BOTTOM = 0.74;
const MAX_RAISED_TOP = 0.3;
const MIN_RAISED_HEIGHT = 0.2;
const MAX_DASH_HEIGHT = 0.32;
const MAX_DASH_BOTTOM = 0.85;
const MIN_DASH_WIDTH = 0.24;
const MIN_TALL_HEIGHT = 0.55;

/** Returns the rows of `band` between the first and last ink of column `x`. */
function findColumnExtent(
  ink: InkMap,
  band: Band,
  x: number,
): Band | undefined {
  const {data, width} = ink;
  const minLevel = Math.round(INK_LEVEL * ink.strokeLevel);
  let {top, bottom} = band;
  while (top < bottom && data[top * width + x] < minLevel) {
    top++;
  }
  while (bottom > top && data[(bottom - 1) * width + x] < minLevel) {
    bottom--;
  }
  return bottom > top ? {top, bottom} : undefined;
}

function classifyBlob(bounds: Span & Band, band: Band): BlobKind {
  const bandHeight = getHeight(band);
  const top = (bounds.top - band.top) / bandHeight;
  const bottom = (bounds.bottom - band.top) / bandHeight;
  const width = getWidth(bounds) / bandHeight;
  const height = bottom - top;
  if (top <= MAX_RAISED_TOP && bottom <= MAX_MARK_BOTTOM) {
    return height >= MIN_RAISED_HEIGHT ? 'raised' : 'dot';
  }
  if (height >= MIN_TALL_HEIGHT) {
    return 'tall';
  }
  const isFlat =
    height <= MAX_DASH_HEIGHT && width >= MIN_DASH_WIDTH && width > height;
  return isFlat && bottom <= MAX_DASH_BOTTOM ? 'dash' : 'dot';
}

/** Splits the ink of `band` at its empty columns. */
export function findBlobs(ink: InkMap, band: Band): InkBlob[] {
  const runs: (Span & Band)[] = [];
  for (let x = 0; x < ink.width; x++) {
    const extent = findColumnExtent(ink, band, x);
    const last = runs[runs.length - 1];
    if (extent && last?.right === x) {
      last.right++;
      last.top = Math.min(last.top, extent.top);
      last.bottom = Math.max(last.bottom, extent.bottom);
    } else if (extent) {
      runs.push({left: x, right: x + 1, ...extent});
    }
  }
  return runs
    .filter(run => getWidth(run) * getHeight(run) >= MIN_BLOB_AREA)
    .map(run => ({...run, kind: classifyBlob(run, band)}));
}
