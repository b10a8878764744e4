import {expect, test} from '@playwright/test';
import {buildTestClaim} from '../dev/stubs/claimFactory';
import {
  buildCompletionReply,
  startStubReadingServer,
  STUB_API_KEY,
} from '../dev/stubs/stubReadingServer';
import {getButton, openApp, openTab} from './support/app';
import {getField} from './support/review';

test.describe('on a Chinese phone', () => {
  test.use({locale: 'zh-CN'});

  test('the app starts in Chinese', async ({page}) => {
    await openApp(page);

    await expect(page.getByRole('tab', {name: '地图'})).toBeVisible();
  });
});

test.describe('settings', () => {
  test.beforeEach(async ({page}) => {
    await openApp(page, {claims: [buildTestClaim()]});
    await openTab(page, 'Settings');
  });

  test('the language changes at once and survives a restart', async ({
    page,
  }) => {
    await page.getByRole('radio', {name: '简体中文'}).click();
    await expect(page.getByRole('heading', {name: '设置'})).toBeVisible();

    await page.reload();

    await expect(page.getByRole('tab', {name: '设置'})).toBeVisible();
  });

  test('imperial units show acres', async ({page}) => {
    await page.getByRole('radio', {name: 'Imperial'}).click();
    await openTab(page, 'Markers');

    await expect(page.getByText(/^247\.1\d? ac · 4 corners$/)).toBeVisible();
  });

  test('Test reports a reading server that reads the test picture', async ({
    page,
  }) => {
    const server = await startStubReadingServer([
      buildCompletionReply({content: '{"lines": [["5.2083"]]}'}),
    ]);
    await page.getByRole('button', {name: 'Photo reader'}).click();
    await getField(page, 'Address').fill(server.url);
    await getField(page, 'Model').fill('vision');
    await page.getByLabel('Key').fill(STUB_API_KEY);

    await getButton(page, 'Test').click();

    await expect(
      page.getByText('The server read the test picture correctly.'),
    ).toBeVisible();
    await server.close();
  });

  test('enabling the reading server says where photos will go', async ({
    page,
  }) => {
    await page.getByRole('button', {name: 'Photo reader'}).click();
    await getField(page, 'Address').fill('http://127.0.0.1:11434');

    await page.getByRole('switch', {name: 'Use my own server'}).click();

    await expect(
      page.getByText('Your photos will be sent to http://127.0.0.1:11434.'),
    ).toBeVisible();
  });

  test('leaving unsaved reader settings asks first', async ({page}) => {
    await page.getByRole('button', {name: 'Photo reader'}).click();
    await getField(page, 'Model').fill('vision');

    await getButton(page, 'Back').click();
    await getButton(page, 'Leave').click();

    await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  });
});
