import {UNREADABLE_CELL_TEXT} from '../../reading/transcript';
import type {Line} from '../scan/line';
import {isBearingWord} from '../scan/vocabulary';
import type {Direction, GeoAxis, Layout, Unit} from '../tableSchema';
import {getOtherAxis} from '../value/axisWords';
import type {Mention} from './findMentions';
import {hasBothAxes, selectHeadingLines} from './selectHeadingLines';
import type {HeadingLine} from './selectHeadingLines';

export interface Heading {
  /** A table can print each corner in both units, each in its own order. */
  layouts: Record<Unit, Layout>;
  areAnglesBearings?: boolean;
  isDoubtful?: boolean;
  /** True if it was read from a sentence, which yields to column headings. */
  isFromProse?: boolean;
}

/** The kinds of word that give the column order, the most reliable first. */
const ORDER_SOURCES: Record<Unit, Mention['kind'][]> = {
  degrees: ['geographic', 'compass', 'grid', 'variable'],
  metres: ['grid', 'compass', 'variable', 'geographic'],
};

function findOrder(
  mentions: readonly Mention[],
  unit: Unit,
): Layout | undefined {
  const columns = mentions.filter(
    ({kind, isQualifier}) => kind !== 'compass' || !isQualifier,
  );
  const groups = ORDER_SOURCES[unit].map(kind =>
    columns.filter(mention => mention.kind === kind),
  );
  const group = [...groups, columns].find(hasBothAxes);
  if (!group) {
    return undefined;
  }
  const [{axis, kind}] = group;
  // "Lon, Lat, Lon" has lost either its first heading or its last.
  const lacksHeading = group.length === 3 && group[2].axis === axis;
  return {
    firstAxis: axis,
    ...((kind === 'variable' || lacksHeading) && {isOrderAssumed: true}),
  };
}

function findLineOrder(
  {line, mentions}: HeadingLine,
  unit: Unit,
): Layout | undefined {
  const order = line.isProse ? undefined : findOrder(mentions, unit);
  const hasUnreadHeading = line.cells
    .slice(1)
    .some(cell => cell.text === UNREADABLE_CELL_TEXT);
  return order && hasUnreadHeading ? {...order, isOrderAssumed: true} : order;
}

/** Orders headings that are on different lines by their horizontal position. */
function findStackedOrder(
  lines: readonly HeadingLine[],
  unit: Unit,
): Layout | undefined {
  const mentions = lines
    .filter(({line}) => !line.isProse)
    .flatMap(line => line.mentions);
  const compareSpans = (
    {cell: {span: a}}: Mention,
    {cell: {span: b}}: Mention,
  ) =>
    // Field numbers, which are one wide, do not line up when a heading cell wraps.
    a && b && a.right - a.left > 1
      ? Number(a.left >= b.right) - Number(b.left >= a.right)
      : 0;
  return findOrder(mentions.sort(compareSpans), unit);
}

/** With one of the two headings misread, the other's column gives the order. */
function findOrderFromOneHeading({
  line: {cells},
  mentions,
}: HeadingLine): Layout | undefined {
  const mention = mentions.find(
    ({kind}) => kind === 'geographic' || kind === 'grid',
  );
  if (!mention || cells.length !== 3) {
    return undefined;
  }
  return {
    firstAxis:
      mention.cell === cells[2] ? getOtherAxis(mention.axis) : mention.axis,
    isOrderAssumed: true,
  };
}

function listDirectionMentions(
  lines: readonly HeadingLine[],
  hasGridColumns: boolean,
): Mention[] {
  const mentions = lines.flatMap(line => line.mentions);
  return mentions.filter(
    ({direction, kind, isQualifier}) =>
      direction && (kind === 'geographic' || isQualifier || !hasGridColumns),
  );
}

/** `LU/LS` and `N/S` head a column of letters, and give no hemisphere. */
function findDirection(
  mentions: readonly Mention[],
  axis: GeoAxis,
): Direction | undefined {
  const directions = mentions
    .filter(mention => mention.axis === axis)
    .map(mention => mention.direction);
  const definite = directions.filter(direction => direction !== 'O');
  return definite.every(direction => direction === definite[0])
    ? (definite[0] ?? directions[0])
    : undefined;
}

/** Reads the lines above a table. Returns undefined if they head no columns. */
export function readHeading(
  linesAbove: readonly Line[],
  hasGridColumns: boolean,
): Heading | undefined {
  const lines = selectHeadingLines(linesAbove);
  const nearestFirst = [...lines].reverse();
  const [degreesOrder, metresOrder] = (['degrees', 'metres'] as const).map(
    unit =>
      nearestFirst.map(line => findLineOrder(line, unit)).find(Boolean) ??
      findStackedOrder(lines, unit) ??
      nearestFirst.map(findOrderFromOneHeading).find(Boolean) ??
      nearestFirst.map(({mentions}) => findOrder(mentions, unit)).find(Boolean),
  );
  const isGeographic = lines.some(({mentions}) =>
    mentions.some(({kind}) => kind === 'geographic'),
  );
  const areAnglesBearings =
    !isGeographic &&
    linesAbove.some(line => !line.isProse && line.tokens.some(isBearingWord));
  if (!degreesOrder && !areAnglesBearings) {
    return undefined;
  }
  const directionMentions = listDirectionMentions(lines, hasGridColumns);
  const isComplete = hasBothAxes(lines.flatMap(line => line.mentions));
  const completeUnit = isGeographic ? 'degrees' : 'metres';
  const unit = isComplete ? completeUnit : undefined;
  return {
    layouts: {
      degrees: {
        ...degreesOrder,
        lat: findDirection(directionMentions, 'lat'),
        lng: findDirection(directionMentions, 'lng'),
        unit,
      },
      metres: {...metresOrder, unit},
    },
    areAnglesBearings,
    isFromProse: lines.length > 0 && lines.every(({line}) => line.isProse),
    isDoubtful: directionMentions.some(({cell}) => cell.isDoubtful),
  };
}
