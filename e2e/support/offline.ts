import {pointToTile} from '@mapbox/tilebelt';
import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {colors} from '../../app/styles/theme';
import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {getButton, getMapRegion, openTab} from './app';

/** About 1 km from the simulated position. */
const CLAIM_CENTER = {lat: 5.025, lng: -55.163};
const [tileX, tileY] = pointToTile(CLAIM_CENTER.lng, CLAIM_CENTER.lat, 18);

export const CLAIM = buildTestClaim({
  points: buildRingPoints({center: CLAIM_CENTER, radiusM: 350}),
});
/** In the claim pack only, and deeper than the map's initial zoom. */
export const CLAIM_TILE = `18/${tileX}/${tileY}`;
export const TILE_URL_PATTERN = /sample-imagery\/(.+)\.jpg$/;

export function getClaimCard(page: Page) {
  return page.getByRole('button', {name: CLAIM.name});
}

export async function longPressClaim(page: Page) {
  await openTab(page, 'Markers');
  await getClaimCard(page).hover();
  await page.mouse.down();
  await expect(
    page.getByRole('heading', {name: 'Download offline'}),
  ).toBeVisible();
  await page.mouse.up();
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function expectFullProgress(page: Page) {
  return expect(
    page.getByRole('progressbar', {name: 'Download progress'}),
  ).toHaveAttribute('aria-valuenow', '100', {timeout: 120_000});
}

export async function downloadRoute(page: Page) {
  await longPressClaim(page);
  await getButton(page, 'Start download').click();
  await expectFullProgress(page);
}

export async function downloadVisibleArea(page: Page) {
  await getButton(page, 'Download this area').click();
  await getButton(page, 'Start download').click();
  await expectFullProgress(page);
}

/** Returns a list that receives the "z/x/y" of each later tile request. */
export function recordTileRequests(page: Page): string[] {
  const tiles: string[] = [];
  page.on('request', request => {
    const match = TILE_URL_PATTERN.exec(request.url());
    if (match) {
      tiles.push(match[1]);
    }
  });
  return tiles;
}

export function deleteStoredTile(page: Page, tile: string) {
  return page.evaluate(
    path =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('cornerpost-files');
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          transaction.objectStore('files').delete(path);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    `tiles/${tile}`,
  );
}

/** Returns the share of the map's pixels that show its background and no imagery. */
export async function measureBlankFraction(page: Page): Promise<number> {
  const screenshot = await page.getByTestId('main-map').screenshot();
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const backgroundRgb = parseInt(colors.mapBackground.slice(1), 16);
  let blankCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    blankCount += Number(pixels.readUIntBE(offset, 3) === backgroundRgb);
  }
  return blankCount / (pixels.length / 3);
}

/** Zooms with the keyboard, one level a key press. */
export async function zoomMapBy(page: Page, levelCount: number) {
  const canvas = page.getByTestId('main-map').locator('canvas');
  for (let step = 0; step < Math.abs(levelCount); step++) {
    const {zoom} = await getMapRegion(page);
    await canvas.press(levelCount > 0 ? '=' : '-');
    await expect
      .poll(async () => (await getMapRegion(page)).zoom)
      .toBeCloseTo(zoom + Math.sign(levelCount), 5);
  }
}

/** Drags the upper part of the map, which no sheet covers. */
export async function panMap(page: Page) {
  const {center} = await getMapRegion(page);
  await page.mouse.move(200, 150);
  await page.mouse.down();
  await page.mouse.move(170, 120, {steps: 10});
  await page.mouse.up();
  await expect.poll(() => getMapRegion(page)).not.toMatchObject({center});
}
