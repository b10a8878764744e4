import {readFile} from 'node:fs/promises';
import {expect, test} from '@playwright/test';
import type {Page} from '@playwright/test';
import {listPositions, parseExport} from '../__tests__/exchange/parseExport';
import {buildRingPoints, buildTestClaim} from '../dev/stubs/claimFactory';
import type {ExportFormat} from '../src/exchange/exportClaim';
import {encodeQrParts} from '../src/exchange/qr/encodeQrParts';
import {
  getButton,
  getVisibleText,
  openApp,
  openClaim,
  openTab,
} from './support/app';

const CLAIM_NAME = '金矿 A&B <1/2>';

test.use({deviceScaleFactor: 2});

function buildClaimWithCorners(cornerCount: number) {
  return buildTestClaim({
    name: CLAIM_NAME,
    points: buildRingPoints({cornerCount}),
  });
}

/** Opens Share QR from Claim Detail, and returns a screenshot of each code. */
async function captureCodes(page: Page, codeCount: number) {
  await getButton(page, 'Share QR').click();
  const code = page.getByRole('img', {name: 'QR code'}).locator('svg');
  const screenshots = [await code.screenshot()];
  for (let codeNumber = 2; codeNumber <= codeCount; codeNumber++) {
    await getButton(page, 'Next code').click();
    await expect(
      page.getByText(`Code ${codeNumber} of ${codeCount}`),
    ).toBeVisible();
    screenshots.push(await code.screenshot());
  }
  return screenshots;
}

function scanScreenshots(page: Page, screenshots: Buffer[]) {
  return page.getByLabel('Camera frames').setInputFiles(
    screenshots.map(buffer => ({
      name: 'code.png',
      mimeType: 'image/png',
      buffer,
    })),
  );
}

async function downloadExport(page: Page, format: ExportFormat) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, `Export ${format.toUpperCase()}`).click(),
  ]);
  return parseExport(await readFile(await download.path(), 'utf8'), format);
}

for (const cornerCount of [4, 400]) {
  test(`${cornerCount} corners reach a second device and its exports unchanged`, async ({
    page: sender,
    browser,
  }) => {
    const claim = buildClaimWithCorners(cornerCount);
    await openApp(sender, {claims: [claim]});
    await openClaim(sender, CLAIM_NAME);
    const screenshots = await captureCodes(sender, encodeQrParts(claim).length);
    await sender.close();

    const receiver = await browser.newPage();
    await openApp(receiver);
    await openTab(receiver, 'Markers');
    await getButton(receiver, 'Scan a colleague’s QR code').click();
    await scanScreenshots(receiver, screenshots.toReversed());
    await getButton(receiver, 'Import').click();
    await receiver.getByRole('button', {name: CLAIM_NAME}).click();

    const positions = listPositions(claim.points);
    for (const format of ['kml', 'gpx'] as const) {
      expect(await downloadExport(receiver, format)).toMatchObject({
        positions,
        ring: [...positions, positions[0]],
        boundaryProperties: {name: CLAIM_NAME},
      });
    }
    await receiver.close();
  });
}

test('the scanner counts each part of one claim once', async ({page}) => {
  const otherClaim = buildTestClaim();
  await openApp(page, {claims: [buildClaimWithCorners(60), otherClaim]});
  await openClaim(page, otherClaim.name);
  const [otherCode] = await captureCodes(page, 1);
  await page.reload();
  await openClaim(page, CLAIM_NAME);
  const [firstCode, , lastCode] = await captureCodes(page, 3);

  await getButton(page, 'Scan').click();
  await scanScreenshots(page, [lastCode, firstCode, lastCode, otherCode]);
  await expect(page.getByRole('alert')).toContainText(
    'belongs to another claim',
  );
  await expect(page.getByText('2 of 3 scanned')).toBeVisible();
  await expect(page.getByText('Now scan code 2')).toBeVisible();
});

test('the preview reports a claim that is already saved', async ({page}) => {
  await openApp(page, {claims: [buildClaimWithCorners(4)]});
  await openClaim(page, CLAIM_NAME);
  const screenshots = await captureCodes(page, 1);
  await getButton(page, 'Scan').click();
  await scanScreenshots(page, screenshots);
  await expect(getVisibleText(page, 'already on this phone')).toBeVisible();
  await expect(getButton(page, 'Import anyway')).toBeVisible();
});

test('the scanner starts once a denied camera is allowed', async ({page}) => {
  await openApp(page, {simulation: {isCameraDenied: true}});
  await openTab(page, 'Markers');
  await getButton(page, 'Scan a QR code').click();
  await getButton(page, 'Open phone settings').click();
  await expect(page.getByLabel('Camera frames')).toBeEnabled();
});
