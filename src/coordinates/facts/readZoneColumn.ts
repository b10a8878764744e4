import type {ScannedLine} from '../scan/scanPage';

const ZONE_HEADING_PATTERN =
  /^(?:utm ?)?(?:zon[ae]|fuso|huso|fuseau)(?: ?utm)?$/i;

/** Returns, for each line, its cell under a "Zone" heading as a phrase, or ''. */
export function readZoneColumn(lines: readonly ScannedLine[]): string[] {
  let column: {left: number; right: number} | undefined;
  return lines.map(({line: {cells}, pairs}) => {
    if (pairs.length === 0) {
      column =
        cells.find(({text}) => ZONE_HEADING_PATTERN.test(text))?.span ?? column;
      return '';
    }
    const cell = cells.find(
      ({span}) =>
        span && column && span.left < column.right && span.right > column.left,
    );
    return cell ? `zone ${cell.text}` : '';
  });
}
