import fc from 'fast-check';
import {
  hasMalformedAngle,
  repairNotation,
} from '../../../src/reading/device/repair/notation';

describe('repairNotation', () => {
  test.each([
    [`04"33'09*`, `04°33'09"`],
    [`04°38:55"`, `04°38'55"`],
    [`55°1541"`, `55°15'41"`],
    [`55°2448.0" N.B.`, `55°24'48.0" N.B.`],
    [`125° 26 33"`, `125° 26' 33"`],
    [`4° 23' 57""`, `4° 23' 57"`],
    [`55°05'36,.0"`, `55°05'36,0"`],
    [`54°46'17, 1"`, `54°46'17,1"`],
    [`55° ·33' 51"`, `55° 33' 51"`],
    [`-55*20'45*834`, `-55°20'45"834`],
    [`W 059* 02.712°`, `W 059° 02.712'`],
    [`5o12'30"`, `5°12'30"`],
    [`6° 16' 32" 0`, `6° 16' 32" O`],
    [`0°01'08.32"5`, `0°01'08.32"S`],
    [`11°36'56"N et 7°33'58"0`, `11°36'56"N et 7°33'58"O`],
    ['zone 2l N', 'zone 21 N'],
    ['2°1003.0W', `2°10'03.0"W`],
    ['42o9 ha', '4209 ha'],
    ['1442 090', '1 442 090'],
  ])('rewrites %s as %s', (text, expected) => {
    expect(repairNotation(text)).toBe(expected);
  });

  test.each([
    `9'270,872`,
    `-15°59'30"5`,
    '75.1234O',
    '1442090',
    'No. 117/95',
    `55013'33"`,
  ])('leaves %s unchanged', text => {
    expect(repairNotation(text)).toBe(text);
  });

  test('never changes the digits of a cell that ends in a mark', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...`0159°'"*.,: `),
      maxLength: 14,
    });
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(repairNotation(`${text}"`).replace(/\D/g, '')).toBe(
          text.replace(/\D/g, ''),
        );
      }),
      {numRuns: 2000},
    );
  });
});

describe('hasMalformedAngle', () => {
  test.each([
    `5013'33"`,
    `50 13' 33"`,
    `55°15'412"`,
    `55°1541`,
    `4°38.55"`,
    `05° 25810'`,
  ])('rejects %s', text => {
    expect(hasMalformedAngle(text)).toBe(true);
  });

  test.each([
    `5°13'33.2"N`,
    `06°09'.63 N`,
    `53°10'58",4`,
    `-15°59'30"237`,
    `4.6655°`,
    `9'270,872`,
    `31'`,
    `52,4"`,
    'n° 6784',
  ])('accepts %s', text => {
    expect(hasMalformedAngle(text)).toBe(false);
  });
});
