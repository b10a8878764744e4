import type {Token} from '../value/token';

/** Returns a test for the tokens that are one of the space-separated `spellings`. */
function createMatcher(
  ...spellings: string[]
): (token: Token | undefined) => boolean {
  const words = new Set(spellings.join(' ').split(' '));
  return token =>
    token !== undefined && token.type !== 'number' && words.has(token.key);
}

/** May stand between a value and its axis word. */
export const isFiller = createMatcher(
  '. : = ( ) [ ] m mt mts metres meters metros de of du di 为 米',
);

/** May stand between the two values of a position. */
export const isConjunction = createMatcher('and by en et y e dan x 和');

/** Follows a number that is not a coordinate. */
export const isQuantityUnit = createMatcher(
  '% km kms ha has hectare hectares hectareas hektar acres ft feet miles kg usd',
);

export const isMetreUnit = createMatcher(
  'm mt mts metre metres meter meters metro metros 米',
);

export const isBearingWord = createMatcher(
  'bearing bearings azimuth azimuths angle declination',
  'azimut azimute azimutes rumbo rumbos rumo angulo gisement declinaison',
  'richting koers arah sudut 角',
);

export const isQuantityWord = createMatcher(
  'distance distancia afstand jarak elevation altitude altitud cota hoogte',
  'tel telephone phone fax scale schaal escala echelle skala nip processo expediente',
);

/** Heads a column of sides, neighbours, heights or dates. */
const isSurveyHeading = createMatcher(
  'side line leg course length dist adjoining adjoiner neighbour neighbor elev alt height z date time',
  'zijde hoek belending belendingen cote longueur riverain',
  'lado colindante colindancia altura fecha confrontante confrontacao confrontacoes data',
  'sisi tinggi elevasi tanggal 边 距 高 邻 日',
);

/** Heads the column that names the other end of each side. */
export const isNextCornerHeading = createMatcher(
  'to next naar vers pv para vante ke 至',
);

export const isRemarkHeading = createMatcher(
  'remark remarks description note notes comment comments monument',
  'opmerking opmerkingen omschrijving toelichting observation observations',
  'observacion observaciones descripcion observacao observacoes descricao obs keterangan ket 备',
);

/** Heads a column that holds neither a label nor a coordinate. */
export function isDetailHeading(token: Token): boolean {
  return [
    isBearingWord,
    isMetreUnit,
    isQuantityWord,
    isRemarkHeading,
    isSurveyHeading,
  ].some(isKind => isKind(token));
}

/** Precedes the name of a corner. */
export const isCornerWord = createMatcher(
  'point corner beacon pillar post peg station vertex waypoint pt',
  'punt hoekpunt sommet borne punto vertice hito mojon esquina ponto marco titik patok 点',
);

/** Opens or continues the description of a boundary. */
export const isBoundaryWord = createMatcher(
  'boundary beginning commencing starting thence grens beginnende aanvangende vandaar',
  'limite partant partiendo partindo inicia segue batas',
);

/** Precedes the name of a parcel. */
export const isParcelWord = createMatcher(
  'parcel block area lot plot polygon part portion sector claim tract zone concession site',
  'perceel blok gebied terrein deel concessie parcelle bloc perimetre secteur polygone partie',
  'parcela bloque lote poligono zona concesion bloco gleba poligonal setor wilayah',
);

/** Stands between a corner or parcel word and the name itself. */
export const isNumberSign = createMatcher(
  'n° n.° no nr num numero number nomor . : # ~ " \' ( « -',
);

/** Precedes the place that a boundary runs to. */
export const isDestinationWord = createMatcher(
  'to tot jusqu hasta ate sampai 至',
);
