import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import answers from '../dev/samples/answers.json';
import {startStubReadingServer} from '../dev/stubs/stubReadingServer';
import {
  getButton,
  getVisibleText,
  openApp,
  openClaim,
  openTab,
  updateSimulation,
} from './support/app';
import {
  captureSample,
  expectPositions,
  pickFile,
  submitSaveForm,
} from './support/review';

const SURINAME_POINTS = answers['suriname-swapped.jpg'].points;

test.describe('with the on-device model', () => {
  test.beforeEach(({page}) => openApp(page));

  test('a table of four DMS corners is read and saved', async ({page}) => {
    await captureSample(page, 'ghana-dms.jpg');
    await expectPositions(
      page.getByTestId('corner-position'),
      answers['ghana-dms.jpg'].points,
    );

    await submitSaveForm(page, 'Obuasi East');
    await expect(
      page.getByRole('heading', {name: 'Obuasi East'}),
    ).toBeVisible();
    await page.reload();
    await openTab(page, 'Markers');

    await expect(page.getByRole('button', {name: 'Obuasi East'})).toContainText(
      '4 corners',
    );
  });

  test('swapped Dutch columns land in Suriname until the fix is reverted', async ({
    page,
  }) => {
    await captureSample(page, 'suriname-swapped.jpg');
    await expect(
      page.getByText('Columns swapped for a Surinamese document'),
    ).toBeVisible();
    await expect(
      page.getByText('Suriname · 1,875 ha · 6 corners'),
    ).toBeVisible();
    await expectPositions(page.getByTestId('corner-position'), SURINAME_POINTS);

    await getButton(page, 'Revert').click();

    await expectPositions(
      page.getByTestId('corner-position'),
      SURINAME_POINTS.map(([lat, lng]) => [-lng, -lat]),
    );
  });

  test('a table over three PDF pages becomes one list', async ({page}) => {
    await captureSample(page, 'ghana-three-pages.pdf');

    await expect(page.getByText(/^Ghana · .* · 90 corners$/)).toBeVisible({
      timeout: 120_000,
    });
  });

  test('reading with the default settings sends the photo nowhere', async ({
    page,
    context,
    baseURL,
  }) => {
    const outboundUrls = [];
    context.on('request', request => {
      if (
        request.method() !== 'GET' ||
        new URL(request.url()).origin !== baseURL
      ) {
        outboundUrls.push(request.url());
      }
    });

    await captureSample(page, 'ghana-dms.jpg');

    await expect(page.getByTestId('corner-row')).toHaveCount(4);
    expect(outboundUrls).toEqual([]);
  });

  test("a row's strip opens the page", async ({page}) => {
    await captureSample(page, 'ghana-dms.jpg');
    await getButton(page, 'See it on the paper').first().click();

    await expect(getButton(page, 'Zoom in')).toBeVisible();
  });

  test('a picture with no coordinates says so and offers a retake', async ({
    page,
  }) => {
    await openTab(page, 'Capture');
    await pickFile(page, 'Choose a photo', 'dev/imagery/blue-marble.jpg');

    await expect(page.getByRole('alert')).toContainText(
      'No coordinates were found',
    );
    await expect(getButton(page.getByRole('alert'), 'Retake')).toBeVisible();
  });

  test('retaking a blurred photo replaces its draft', async ({page}) => {
    const buffer = await sharp('dev/samples/suriname-swapped.jpg')
      .blur(4)
      .toBuffer();
    await openTab(page, 'Capture');
    await pickFile(page, 'Take a photo', {
      name: 'blurred.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    await expect(page.getByText(/The photo is (too )?blurred/)).toBeVisible();

    await getButton(page, 'Retake').click();
    await pickFile(page, 'Take a photo', 'dev/samples/suriname-swapped.jpg');

    await expectPositions(page.getByTestId('corner-position'), SURINAME_POINTS);
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('draft')).toHaveCount(1);
  });

  test('only the chosen pages of a long PDF are read', async ({
    page,
    context,
  }) => {
    const printer = await context.newPage();
    const sheets = [1, 2, 3, 4, 5, 6].map(
      number =>
        `<pre style="break-after:page;font:20px sans-serif">Corner    Latitude    Longitude\n\nA    6.${number}2345 N    2.12345 W</pre>`,
    );
    await printer.setContent(sheets.join(''));
    const buffer = await printer.pdf();
    await printer.close();

    await openTab(page, 'Capture');
    await pickFile(page, 'Open a PDF', {
      name: 'long.pdf',
      mimeType: 'application/pdf',
      buffer,
    });
    await page.getByRole('checkbox', {name: 'Page 4'}).click();
    await getButton(page, 'Read 1 page').click();

    await expectPositions(page.getByTestId('corner-position'), [
      [6.42345, -2.12345],
    ]);
  });
});

test('with the camera denied, a photo can still be imported', async ({
  page,
}) => {
  await openApp(page, {simulation: {isCameraDenied: true, reader: 'fixed'}});
  await openTab(page, 'Capture');
  await getButton(page, 'Take a photo').click();
  await expect(page.getByRole('alert')).toContainText('may not use the camera');

  await pickFile(page, 'Choose a photo', 'dev/samples/ghana-dms.jpg');

  await expect(page.getByTestId('corner-row')).toHaveCount(4);
});

test('a damaged file is refused with its own message', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Capture');
  await pickFile(page, 'Open a PDF', {
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7 cut'),
  });

  await expect(page.getByRole('alert')).toContainText('This file is damaged');
});

test('a cancelled read stays as a draft that can be retried', async ({
  page,
}) => {
  await openApp(page, {simulation: {reader: 'hanging'}});
  await captureSample(page, 'ghana-dms.jpg');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('draft')).toContainText('Not read');

  await updateSimulation(page, {reader: 'fixed'});
  await getButton(page, 'Retry').click();

  await expect(page.getByTestId('draft')).toContainText('Not saved yet');
});

test('an offline draft is read by the server on reconnecting', async ({
  page,
}) => {
  const server = await startStubReadingServer();
  await openApp(page, {
    settings: {
      readingServer: {isEnabled: true, url: server.url, model: 'vision'},
    },
    simulation: {isOffline: true},
  });
  await captureSample(page, 'ghana-dms.jpg');
  await expect(
    page.getByText('No connection. The photo is kept'),
  ).toBeVisible();

  await updateSimulation(page, {isOffline: false});

  await expectPositions(page.getByTestId('corner-position'), [
    [6.2, -2],
    [6.2, -1.99],
    [6.21, -1.99],
  ]);
  await server.close();
});

test('a saved claim keeps its source photo', async ({page}) => {
  await openApp(page, {simulation: {reader: 'fixed'}});
  await captureSample(page, 'ghana-dms.jpg');
  await submitSaveForm(page, 'Witi Kreek');
  await expect(getVisibleText(page, 'Perimeter')).toBeVisible();

  await page.reload();
  await openClaim(page, 'Witi Kreek');

  await expect(getButton(page, 'Open page 1').locator('img')).toHaveJSProperty(
    'naturalHeight',
    1920,
  );
});

test('the development panel reads a sample paper with one click', async ({
  page,
}) => {
  await page.setViewportSize({width: 1100, height: 900});
  await openApp(page);

  await getButton(page, 'Suriname, swapped columns').click();

  await expectPositions(page.getByTestId('corner-position'), SURINAME_POINTS);
});
