import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {buildTestClaim} from '../dev/stubs/claimFactory';
import {
  getButton,
  getVisibleText,
  openApp,
  openClaim,
  openTab,
  updateSimulation,
} from './support/app';

const CLAIM = buildTestClaim();

const test = baseTest.extend<{directoryName: string}>({
  async directoryName({page}, runTest) {
    const name = `test-${randomUUID()}`;
    await runTest(name);
    await page.close();
    await rm(join(__dirname, '../.cache/sync', name), {
      recursive: true,
      force: true,
      maxRetries: 3,
    });
  },
});

async function enableSync(page: Page, directoryName: string) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Cloud sync'}).click();
  await page.getByLabel('Directory in .cache/sync').fill(directoryName);
  await getButton(page, 'Select').click();
}

async function expectSyncStatus(page: Page, status: string) {
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, status)).toBeVisible();
}

async function renameWhileOffline(page: Page, name: string) {
  await openClaim(page, CLAIM.name);
  await updateSimulation(page, {isOffline: true});
  await getButton(page, 'Rename').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(name);
  await getButton(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
  await getButton(page, 'Back').click();
  await expectSyncStatus(page, '1 change waiting');
}

test('a change stays queued until the directory is reachable', async ({
  page,
  directoryName,
}) => {
  await openApp(page, {
    claims: [CLAIM],
    simulation: {isSyncDirectoryUnreachable: true},
  });
  await enableSync(page, directoryName);
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await expectSyncStatus(page, '1 change waiting');

  await updateSimulation(page, {isSyncDirectoryUnreachable: false});
  await page.reload();
  await expectSyncStatus(page, 'No changes waiting');
});

test('offline edits on two devices are both kept and reported', async ({
  page: firstDevice,
  browser,
  directoryName,
}) => {
  const secondDevice = await browser.newPage();
  await openApp(firstDevice, {claims: [CLAIM]});
  await enableSync(firstDevice, directoryName);
  await expectSyncStatus(firstDevice, 'No changes waiting');
  await openApp(secondDevice);
  await enableSync(secondDevice, directoryName);

  await renameWhileOffline(firstDevice, 'North pit');
  await renameWhileOffline(secondDevice, 'South pit');
  for (const device of [firstDevice, secondDevice]) {
    await updateSimulation(device, {isOffline: false});
    await expectSyncStatus(device, 'No changes waiting');
  }
  await getButton(firstDevice, 'Sync now').click();

  for (const device of [firstDevice, secondDevice]) {
    await openTab(device, 'Markers');
    await expect(getVisibleText(device, 'Each version was kept')).toBeVisible();
    await expect(getButton(device, /North pit/)).toBeVisible();
    await expect(getButton(device, /South pit/)).toBeVisible();
  }
  await secondDevice.close();
});
