import type {Line} from '../scan/line';
import {isBearingWord} from '../scan/vocabulary';
import type {Direction, GeoAxis, Layout, Unit} from '../tableSchema';
import {getOtherAxis} from '../value/axisWords';
import {findMentions} from './findMentions';
import type {Mention} from './findMentions';

export interface Heading {
  /** A table can print each corner in both units, each in its own order. */
  layouts: Record<Unit, Layout>;
  areAnglesBearings: boolean;
  isDoubtful: boolean;
}

interface HeadingLine {
  line: Line;
  mentions: Mention[];
}

/** The kinds of word that give the column order, the most reliable first. */
const ORDER_SOURCES: Record<Unit, Mention['kind'][]> = {
  degrees: ['geographic', 'compass', 'grid', 'variable'],
  metres: ['grid', 'compass', 'variable', 'geographic'],
};
/** WKT, KML and GeoJSON put the longitude first. */
const GIS_FORMAT_PATTERN =
  /(?:POLYGON|LINESTRING) ?Z? ?\(|^POINT ?\(-?\d|<coordinates>|"coordinates"/;

export function readGisHeading({cells}: Line): Heading | undefined {
  return cells.some(cell => GIS_FORMAT_PATTERN.test(cell.text))
    ? createHeading({firstAxis: 'lng'})
    : undefined;
}

export function createHeading(layout: Layout): Heading {
  return {
    layouts: {degrees: layout, metres: layout},
    areAnglesBearings: false,
    isDoubtful: false,
  };
}

function hasBothAxes(mentions: readonly Mention[]): boolean {
  return mentions.some(({axis}) => axis !== mentions[0].axis);
}

/** In a title or a sentence, "North" and "Timur" are parts of place names. */
function readHeadingLine(line: Line): HeadingLine {
  const mentions = findMentions(line);
  const wordCount = line.tokens.filter(
    ({type, text}) => type === 'word' && text.length > 1,
  ).length;
  const isColumnHeading =
    !line.isProse &&
    (line.cells.length > 1 ||
      wordCount <= mentions.length * (hasBothAxes(mentions) ? 2.5 : 1));
  return {
    line,
    mentions: mentions.filter(
      ({kind, isQualifier}) =>
        isColumnHeading || isQualifier || kind !== 'compass',
    ),
  };
}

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
  const first = [...groups, columns].find(hasBothAxes)?.[0];
  return (
    first && {
      firstAxis: first.axis,
      ...(first.kind === 'variable' && {isOrderAssumed: true}),
    }
  );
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
  ) => (a && b ? Number(a.left >= b.right) - Number(b.left >= a.right) : 0);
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
  const lines = linesAbove
    .map(readHeadingLine)
    .filter(({mentions}) => mentions.length > 0);
  const nearestFirst = [...lines].reverse();
  const [degreesOrder, metresOrder] = (['degrees', 'metres'] as const).map(
    unit =>
      nearestFirst
        .map(({line, mentions}) =>
          line.isProse ? undefined : findOrder(mentions, unit),
        )
        .find(Boolean) ??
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
  const unit = isGeographic ? 'degrees' : 'metres';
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
    isDoubtful: directionMentions.some(({cell}) => cell.isDoubtful),
  };
}
