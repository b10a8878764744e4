import {alignCells} from '../scan/alignCells';
import type {Cell} from '../scan/line';
import {MAX_HEADING_TOKEN_COUNT} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';

const ZONE_HEADING_PATTERN =
  /^(?:utm ?)?(?:zon[ae]|fuso|huso|fuseau)(?: ?utm)?$/i;

function isZoneHeading(cell: Cell | undefined): boolean {
  return cell !== undefined && ZONE_HEADING_PATTERN.test(cell.text);
}

/** Returns, for each line, its cell under a "Zone" heading as a phrase, or ''. */
export function readZoneColumn(lines: readonly ScannedLine[]): string[] {
  let headings: readonly Cell[] = [];
  return lines.map(({line: {cells}, pairs}) => {
    if (pairs.length === 0) {
      const isHeading =
        cells.length <= MAX_HEADING_TOKEN_COUNT && cells.some(isZoneHeading);
      headings = isHeading ? cells : headings;
      return '';
    }
    const index = alignCells(cells, headings).findIndex(isZoneHeading);
    return index < 0 ? '' : `zone ${cells[index].text}`;
  });
}
