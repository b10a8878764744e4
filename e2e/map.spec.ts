import {expect, test} from '@playwright/test';
import {buildTestClaim} from '../dev/stubs/claimFactory';
import {
  getButton,
  getMapRegion,
  getVisibleText,
  openApp,
  openClaim,
  openTab,
  updateSimulation,
  waitForStoredText,
} from './support/app';
import {expectPositions, getField, submitSaveForm} from './support/review';

const SQUARE_CLAIM = buildTestClaim();
const SQUARE_CENTER = {
  lat: expect.closeTo(5.05, 4),
  lng: expect.closeTo(-55.15, 4),
};
const EQUATOR_LENGTH_M = 40_075_017;

const getSwitch = (page, name) => page.getByRole('switch', {name, exact: true});
const pollRegion = page => expect.poll(() => getMapRegion(page));

async function dragMap(page) {
  await page.mouse.move(150, 400);
  await page.mouse.down();
  await page.mouse.move(100, 300, {steps: 8});
  await page.mouse.up();
}

test.describe('map', () => {
  test.beforeEach(async ({page}) => {
    await openApp(page, {claims: [SQUARE_CLAIM]});
    await pollRegion(page).toMatchObject({center: SQUARE_CENTER});
  });

  test('a tap on a claim opens it', async ({page}) => {
    await page.mouse.click(170, 430);

    await expect(
      page.getByRole('heading', {name: SQUARE_CLAIM.name}),
    ).toBeVisible();
  });

  test('the ruler shows two segments and their sum after three taps', async ({
    page,
  }) => {
    const {zoom} = await getMapRegion(page);
    const metersPerPoint =
      (EQUATOR_LENGTH_M * Math.cos((5.05 * Math.PI) / 180)) / (512 * 2 ** zoom);
    await getSwitch(page, 'Ruler').click();

    await page.mouse.click(100, 200);
    await page.mouse.click(200, 200);
    await page.mouse.click(200, 260);

    await expect(page.getByTestId('ruler-segment')).toHaveCount(2);
    const texts = await page.getByText(/^(Total )?\d+ m$/).allTextContents();
    const lengthsPt = texts.map(
      text => Number(/\d+/.exec(text)[0]) / metersPerPoint,
    );
    expect(lengthsPt).toEqual(
      [160, 100, 60].map(lengthPt => expect.closeTo(lengthPt, -0.3)),
    );
  });

  test("Undo removes the ruler's last point", async ({page}) => {
    await getSwitch(page, 'Ruler').click();
    await page.mouse.click(100, 200);
    await page.mouse.click(200, 200);
    await expect(page.getByTestId('ruler-segment')).toHaveCount(1);

    await getButton(page, 'Undo').click();

    await expect(page.getByText('Total 0 m')).toBeVisible();
  });

  test('follow-user keeps a moving position centred, north up', async ({
    page,
  }) => {
    await getSwitch(page, 'Follow me').click();

    await updateSimulation(page, {
      gps: 'moving',
      position: {lat: 4.5, lng: -55},
    });

    await pollRegion(page).toMatchObject({
      center: {lat: expect.closeTo(4.5, 1)},
    });
    await expect
      .poll(async () => (await getMapRegion(page)).center.lat)
      .toBeLessThan(4.4997);
    await pollRegion(page).toMatchObject({bearingDeg: 0});
  });

  test('fixed-track turns the map to the direction of travel', async ({
    page,
  }) => {
    await updateSimulation(page, {gps: 'moving'});

    await getSwitch(page, 'Fixed track').click();

    await pollRegion(page).toMatchObject({bearingDeg: expect.closeTo(135)});
  });

  test('the compass turns a rotated map north up', async ({page}) => {
    await updateSimulation(page, {gps: 'moving'});
    await getSwitch(page, 'Fixed track').click();

    await getButton(page, 'Turn north up').click();

    await pollRegion(page).toMatchObject({bearingDeg: expect.closeTo(0)});
  });

  test('a drag ends following', async ({page}) => {
    await getSwitch(page, 'Follow me').click();
    await expect(getSwitch(page, 'Follow me')).toBeChecked();

    await dragMap(page);

    await expect(getSwitch(page, 'Follow me')).not.toBeChecked();
  });

  test('3D tilts the map', async ({page}) => {
    await getSwitch(page, '3D view').click();

    await pollRegion(page).toMatchObject({pitchDeg: expect.closeTo(55)});
  });

  test('the map opens where it was left', async ({page}) => {
    await updateSimulation(page, {position: {lat: 4.55555, lng: -55}});
    await getSwitch(page, 'Follow me').click();
    await waitForStoredText(page, '"lat":4.5555');

    await page.reload();

    await pollRegion(page).toMatchObject({
      center: {lat: expect.closeTo(4.55555, 3)},
    });
  });
});

test('with location denied, the map says so and still shows the claims', async ({
  page,
}) => {
  await openApp(page, {claims: [SQUARE_CLAIM], simulation: {gps: 'denied'}});

  await expect(page.getByText('Location not allowed')).toBeVisible();
  await expect(getVisibleText(page, SQUARE_CLAIM.name)).toBeVisible();
});

test('a fix that stops updating is shown as old', async ({page}) => {
  await page.clock.install();
  await openApp(page);
  await expect(page.getByText('GPS ±5 m')).toBeVisible();

  await updateSimulation(page, {gps: 'noFix'});
  await page.clock.fastForward(31_000);

  await expect(page.getByText('Old position')).toBeVisible();
});

test.describe('claim detail', () => {
  test.beforeEach(async ({page}) => {
    await openApp(page, {claims: [SQUARE_CLAIM]});
    await openClaim(page, SQUARE_CLAIM.name);
  });

  test('a 1 km square measures 100 ha and 4 km', async ({page}) => {
    for (const text of [/^100 ha$/, /^1 km²$/, /^4 km$/]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
  });

  test('Edit points moves only the edited corner', async ({page}) => {
    const [first, ...others] = SQUARE_CLAIM.points.map(({lat, lng}) => [
      lat,
      lng,
    ]);
    await getButton(page, 'Edit points').click();
    await page.getByTestId('corner-position').first().click();
    await getField(page, 'Latitude').fill('5.06');

    await submitSaveForm(page, SQUARE_CLAIM.name);

    await expectPositions(page.getByTestId('vertex-position'), [
      [5.06, first[1]],
      ...others,
    ]);
  });

  test('Rename shows in the list', async ({page}) => {
    await getButton(page, 'Rename').click();
    await getField(page, 'Name').fill('Sara Kreek');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();

    await expect(page.getByRole('button', {name: 'Sara Kreek'})).toBeVisible();
  });

  test('notes typed just before leaving are kept', async ({page}) => {
    await getField(page, 'Notes').fill('Ford the creek at km 12');
    await getButton(page, 'Back').click();

    await openClaim(page, SQUARE_CLAIM.name);

    await expect(getField(page, 'Notes')).toHaveValue(
      'Ford the creek at km 12',
    );
  });

  test('Delete asks, then leaves the empty state', async ({page}) => {
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();

    await expect(
      page.getByText('No claims yet — capture a table'),
    ).toBeVisible();
  });
});

test('Show on map moves the map to the claim', async ({page}) => {
  await openApp(page, {
    claims: [SQUARE_CLAIM],
    simulation: {position: {lat: 4, lng: -56}},
  });
  await getSwitch(page, 'Follow me').click();
  await pollRegion(page).toMatchObject({center: {lat: expect.closeTo(4)}});
  await openClaim(page, SQUARE_CLAIM.name);

  await getButton(page, 'Show on map').click();

  await pollRegion(page).toMatchObject({center: SQUARE_CENTER});
});

test('search ignores case and accents', async ({page}) => {
  await openApp(page, {
    claims: [SQUARE_CLAIM, buildTestClaim({name: 'São João'})],
  });
  await openTab(page, 'Markers');

  await getField(page, 'Search by name').fill('SAO joao');

  await expect(page.getByRole('button', {name: '4 corners'})).toHaveText([
    /São João/,
  ]);
});
