import {expect, test} from '@playwright/test';
import {listViewTiles} from '../src/tiles/geometry/viewTiles';
import {
  getButton,
  getMapRegion,
  getVisibleText,
  openApp,
  openClaim,
  openTab,
  updateSimulation,
} from './support/app';
import {
  CLAIM,
  CLAIM_TILE,
  closeSheet,
  deleteStoredTile,
  downloadRoute,
  downloadVisibleArea,
  expectFullProgress,
  getClaimCard,
  longPressClaim,
  measureBlankFraction,
  panMap,
  recordTileRequests,
  TILE_URL_PATTERN,
  zoomMapBy,
} from './support/offline';

const INITIAL_STATE = {claims: [CLAIM], settings: {isRouteServerAllowed: true}};

test.use({viewport: {width: 360, height: 640}});

test('a route download asks for consent, reaches 100% and makes the claim Offline Ready', async ({
  page,
}) => {
  await openApp(page, {claims: [CLAIM]});
  await longPressClaim(page);
  await getButton(page, 'Start download').click();
  await expect(page.getByText('are sent to the route server')).toBeVisible();
  await getButton(page, 'Send and find the road').click();

  await expectFullProgress(page);
  await expect(page.getByText('The way there, by road')).toBeVisible();
  await closeSheet(page);
  await expect(getClaimCard(page)).toContainText('Offline Ready');
});

test('a routing failure downloads a straight corridor and says so', async ({
  page,
}) => {
  await openApp(page, {...INITIAL_STATE, simulation: {isRouterFailing: true}});
  await downloadRoute(page);

  await expect(
    page.getByText('follows a straight line, not a road'),
  ).toBeVisible();
});

test('one failed tile fails the download, and Retry fetches only that tile', async ({
  page,
}) => {
  await openApp(page, INITIAL_STATE);
  await page.route(`**/${CLAIM_TILE}.jpg`, route =>
    route.fulfill({status: 500}),
  );
  await longPressClaim(page);
  await getButton(page, 'Start download').click();
  await expect(page.getByRole('alert')).toContainText('1 tile is missing');

  await page.unrouteAll();
  const requestedTiles = recordTileRequests(page);
  await getButton(page, 'Retry failed').click();

  await expectFullProgress(page);
  expect(requestedTiles).toEqual([CLAIM_TILE]);
});

test('opening the sheet finds a deleted tile and downloads it again', async ({
  page,
}) => {
  await openApp(page, INITIAL_STATE);
  await downloadRoute(page);
  await closeSheet(page);
  await deleteStoredTile(page, CLAIM_TILE);

  // Offline, the stale state lasts long enough to be observed.
  await updateSimulation(page, {isOffline: true});
  await longPressClaim(page);
  await expect(page.getByText('missing or damaged')).toBeVisible();
  const requestedTiles = recordTileRequests(page);
  await updateSimulation(page, {isOffline: false});

  await expectFullProgress(page);
  expect(requestedTiles).toContain(CLAIM_TILE);
});

test('offline, a downloaded area shows imagery and the green badge', async ({
  page,
}) => {
  const greenBadge = getVisibleText(page, /^Saved offline$/);
  await openApp(page, {...INITIAL_STATE, simulation: {isOffline: true}});
  await expect.poll(() => measureBlankFraction(page)).toBeGreaterThan(0.5);
  await expect(greenBadge).toBeHidden();

  await updateSimulation(page, {isOffline: false});
  await downloadVisibleArea(page);
  await page.route(TILE_URL_PATTERN, route => route.abort());
  await updateSimulation(page, {isOffline: true});
  await page.reload();
  await zoomMapBy(page, 1);
  await panMap(page);

  await expect.poll(() => measureBlankFraction(page)).toBeLessThan(0.001);
  await expect(greenBadge).toBeVisible();
});

test('offline, the map enlarges stored tiles without showing the green badge', async ({
  page,
}) => {
  await openApp(page, INITIAL_STATE);
  await page.route(/sample-imagery\/1[6-8]\//, route =>
    route.fulfill({status: 404}),
  );
  await getButton(page, 'Download this area').click();
  await getButton(page, 'Start download').click();
  await getButton(page, 'Keep it at zoom 15').click();
  await expect(page.getByText('saved, up to zoom 15')).toBeVisible();

  await page.route(TILE_URL_PATTERN, route => route.abort());
  await updateSimulation(page, {isOffline: true});
  await page.reload();
  await zoomMapBy(page, 3);

  await expect.poll(() => measureBlankFraction(page)).toBeLessThan(0.001);
  await expect(getVisibleText(page, 'Not saved offline')).toBeVisible();
});

test('the badge counts exactly the tiles that a tilted, rotated map loads', async ({
  page,
}) => {
  const map = page.getByTestId('main-map');
  await openApp(page, {...INITIAL_STATE, simulation: {isOffline: true}});
  await page.getByRole('switch', {name: '3D view'}).click();
  await expect
    .poll(async () => (await getMapRegion(page)).pitchDeg)
    .toBeCloseTo(55, 5);
  await map.locator('canvas').press('Shift+ArrowRight');
  await expect
    .poll(async () => (await getMapRegion(page)).bearingDeg)
    .toBeCloseTo(15, 5);
  const view = {...(await getMapRegion(page)), size: await map.boundingBox()};
  const expectedTiles = listViewTiles(view, 18).map(
    ({z, x, y}) => `${z}/${x}/${y}`,
  );

  const requestedTiles = recordTileRequests(page);
  await updateSimulation(page, {isOffline: false});
  await expect.poll(() => measureBlankFraction(page)).toBeLessThan(0.001);

  await expect
    .poll(() => new Set(requestedTiles))
    .toEqual(new Set(expectedTiles));
});

test('the area sheet follows the map under it, and asks to zoom in over 20,000 tiles', async ({
  page,
}) => {
  await openApp(page, INITIAL_STATE);
  await getButton(page, 'Download this area').click();
  await expect(getButton(page, 'Start download')).toBeEnabled();

  await panMap(page);
  await expect(async () => {
    const {lat, lng} = (await getMapRegion(page)).center;
    expect(await page.getByRole('dialog').textContent()).toContain(
      `Centre ${lat.toFixed(6)}, ${lng.toFixed(6)}`,
    );
  }).toPass();

  await zoomMapBy(page, -6);
  await expect(
    page.getByText('Zoom in. One download holds at most 20,000'),
  ).toBeVisible();
  await expect(getButton(page, 'Start download')).toBeDisabled();
});

test('with location denied, only the claim can be downloaded', async ({
  page,
}) => {
  await openApp(page, {...INITIAL_STATE, simulation: {gps: 'denied'}});
  await openClaim(page, CLAIM.name);
  await getButton(page, /Download offline/).click();
  await expect(
    page.getByText('not allowed to use your location'),
  ).toBeVisible();
  await expect(getButton(page, 'Start download')).toBeDisabled();

  await getButton(page, 'Download the claim only').click();
  await expectFullProgress(page);
  await closeSheet(page);

  await expect(getVisibleText(page, 'Partial')).toBeVisible();
});

test('Clear tiles frees the storage and resets the status', async ({page}) => {
  await openApp(page, INITIAL_STATE);
  await downloadRoute(page);
  await closeSheet(page);
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, /^[1-9]\d+ kB$/)).toBeVisible();

  await getButton(page, 'Clear tiles').click();
  await getButton(page.getByRole('dialog'), 'Clear tiles').click();

  await expect(getVisibleText(page, /^0 kB$/)).toBeVisible();
  await openTab(page, 'Markers');
  await expect(getClaimCard(page)).toContainText('No offline map');
});
