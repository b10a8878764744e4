import {createInstance} from 'i18next';
import {describeWarning} from '../../app/common/describeWarning';
import {warnings as english} from '../../app/i18n/en/warnings';
import {warnings as chinese} from '../../app/i18n/zh-Hans/warnings';
import type {Warning} from '../../src/coordinates';

const CASES: [Warning, string[]][] = [
  [{kind: 'unparsed', error: 'subdivision', rowLabel: 'P7'}, ['P7', '60']],
  [{kind: 'doubt', subject: 'row', rowLabel: 'P7'}, ['P7']],
  [{kind: 'outlier', distanceM: 70_000, rowLabel: 'P7'}, ['P7', '70000 m']],
  [{kind: 'outlier', distanceM: 70_000}, ['70000 m']],
  [{kind: 'crossing', rowLabel: 'P7', otherRowLabel: 'P9'}, ['P7', 'P9']],
  [{kind: 'gap', rowLabel: 'P7', missingLabel: 'P6'}, ['P7', 'P6']],
  [{kind: 'area', areaM2: 100, statedAreaM2: 250}, ['100 m²', '250 m²']],
  [{kind: 'count', statedCount: 12, rowCount: 11}, ['12', '11']],
  [{kind: 'datum', datumName: 'NAD27', isAmbiguous: false}, ['NAD27']],
  [{kind: 'region', countryCode: 'PE'}, ['country PE']],
  [{kind: 'hemisphere', axis: 'lat', rowLabel: 'P7'}, ['P7']],
  [{kind: 'grid'}, ['UTM']],
];

describe.each([
  ['English', english],
  ['Chinese', chinese],
])('in %s', (_language, warnings) => {
  const i18n = createInstance();
  beforeAll(() =>
    i18n.init({lng: 'en', resources: {en: {translation: {warnings}}}}),
  );

  test.each(CASES)(
    'the message for %j contains %j',
    (warning, expectedParts) => {
      const message = describeWarning(warning, {
        t: (key, placeholders) => i18n.t(key, placeholders),
        formatArea: areaM2 => `${areaM2} m²`,
        formatDistance: distanceM => `${distanceM} m`,
        formatCountry: code => `country ${code}`,
      });
      expectedParts.forEach(part => expect(message).toContain(part));
      expect(message).not.toContain('{{');
    },
  );
});
