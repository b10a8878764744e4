import {distance} from 'fastest-levenshtein';
import type {PageFlag} from '../tableSchema';

/** Matched against text without case or accents. Long words may have lost their spaces. */
const FLAG_TERMS: [PageFlag, string[]][] = [
  [
    'dutch',
    [
      'breedte|lengte|hoekpunt|coordinaten|republiek|mijnbouw|volgende|begrensd|vergunning|landmeter|ongeveer|figuratieve|concessie|perceel',
      '\\b(?:punt|punten|het|wordt|terrein|gelegen|oost|noord|zuid|kaart|schaal|gebied|plaats|maart|handtekening)\\b',
      '(?:^|[^a-z.])(?:[wo]\\. ?l|wl|[nz]\\.? ?br)(?![a-z])|[^a-z][nz]b[^a-z][^\\n]{0,30}[^a-z]ol(?![a-z])',
    ],
  ],
  [
    'romance',
    [
      'latitud|longitud|coordenada|coordonnee|vertice|sommet|republique|republica|perimetr',
      '\\b(?:ouest|oeste|norte|nord|sud|sur|sul|punto|ponto|permis|les|los|las|del)\\b',
    ],
  ],
  [
    'offshore',
    [
      'off-?shore|maritim|maritiem|continenta+l (?:shelf|plat)|seabed|deep ?water|territoriale zee|noordzee|de kust|en mer\\b|costa afuera|plataforma continental|lepas pantai',
      'production sharing|petroleum|hydrocarb|hidrocarb|territorial sea|exclusive economic|海域|海上',
    ],
  ],
  [
    'pointDms',
    [
      'd\\.mm|度\\.?分秒',
      '(?:degre?es|graden|grados|graus|derajat)(?:[,.]| and| en| et| y| e| dan)? ?(?:minut|menit)',
    ],
  ],
  [
    'grads',
    [
      '\\b(?:en grades|in grads|gons?|gradians|centesimal\\w*)\\b|\\(grades?\\)|\\d[.,]\\d+(?:g| ?gr)\\b(?!/)',
    ],
  ],
  ['utm', ['utm|u\\.t\\.m|universal transvers']],
  ['surinameTm', ['suriname ?(?:tm|transverse)|epsg\\W{0,3}31171']],
  [
    'otherGrid',
    [
      'gauss|bftm|laborde|lambert (?:conform|conic|zone|\\d|i)|projection lambert|cassini|state plane|rijksdriehoek|suriname old tm|\\btm ?-?3\\b|\\blo ?[123]\\d\\b',
      '(?:national|local|mine|metre) grid|(?:west|mid|east) belt|origen (?:bogota|central|nacional|unico|oeste|este)|\\((?:ft|feet)\\)|coordinates in feet',
      '高斯|[36三六] ?[度°]分?带',
    ],
  ],
];
const FLAG_PATTERNS = FLAG_TERMS.map(([flag, terms]) => ({
  flag,
  pattern: new RegExp(terms.join('|')),
}));
const DUTCH_HEADINGS = ['noorderbreedte', 'westerlengte'];
const MAX_HEADING_EDIT_COUNT = 2;

function hasMisreadDutchHeading(foldedText: string): boolean {
  const words = foldedText.match(/\b[a-z]\w{10,14}\b/g) ?? [];
  return words.some(word =>
    DUTCH_HEADINGS.some(
      heading => distance(word, heading) <= MAX_HEADING_EDIT_COUNT,
    ),
  );
}

/** Reads the paper's language, whether it concerns the sea, and the grids it names. */
export function readFlags(foldedText: string): PageFlag[] {
  const flags = FLAG_PATTERNS.filter(({pattern}) =>
    pattern.test(foldedText),
  ).map(({flag}) => flag);
  return !flags.includes('dutch') && hasMisreadDutchHeading(foldedText)
    ? [...flags, 'dutch']
    : flags;
}
