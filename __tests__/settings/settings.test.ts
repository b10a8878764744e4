import {parseBuildConfig} from '../../app/config/buildConfig';
import {matchLanguage} from '../../src/settings/settings';
import {convertArea, convertDistance} from '../../src/settings/units';

test.each([
  ['zh-Hans-CN', 'zh-Hans'],
  ['zh_TW', 'zh-Hans'],
  ['nl-SR', 'en'],
])('the locale %s selects %s', (locale, expected) => {
  expect(matchLanguage(locale)).toBe(expected);
});

test.each([
  [999, 'metric', 999, 'm'],
  [999.7, 'metric', 1, 'km'],
  [30.48, 'imperial', 100, 'ft'],
  [3218.688, 'imperial', 2, 'mi'],
])('%d m in %s units is %d %s', (distanceM, system, value, unit) => {
  expect(convertDistance(distanceM, system)).toMatchObject({
    value: expect.closeTo(value),
    unit,
  });
});

test.each([
  ['metric', 'area', 100, 'ha'],
  ['metric', 'largeArea', 1, 'km2'],
  ['imperial', 'area', 247.105, 'ac'],
  ['imperial', 'largeArea', 0.386, 'mi2'],
])('1 km² as %s %s is %d %s', (system, scale, value, unit) => {
  expect(convertArea(1e6, system, scale)).toMatchObject({
    value: expect.closeTo(value, 3),
    unit,
  });
});

describe('parseBuildConfig', () => {
  test('treats empty variables as unset', () => {
    expect(
      parseBuildConfig({IMAGERY_URL_TEMPLATE: '', ROUTE_SERVER_URL: ''}),
    ).toEqual({imagery: null, routeServerUrl: null});
  });

  test('names a template that lacks a placeholder', () => {
    const environment = {
      IMAGERY_URL_TEMPLATE: 'https://tiles.example/{z}/{x}',
      IMAGERY_ATTRIBUTION: 'Example',
      IMAGERY_MAX_ZOOM: '18',
    };

    expect(() => parseBuildConfig(environment)).toThrow('IMAGERY_URL_TEMPLATE');
  });
});
