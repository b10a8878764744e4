import {expect, test} from '@playwright/test';
import {createI18n} from '../app/i18n/createI18n';
import {buildRingPoints, buildTestClaim} from '../dev/stubs/claimFactory';
import {
  getButton,
  openApp,
  openClaim,
  openTab,
  updateSimulation,
} from './support/app';
import {getField, pickFile} from './support/review';
import {auditScreen, collectErrors, scaleText} from './support/screenAudit';

const SMALL_PHONE = {width: 360, height: 640};
const LARGE_PHONE = {width: 430, height: 932};

const VARIANTS = [
  {language: 'en', viewport: LARGE_PHONE, textScale: 1},
  {language: 'en', viewport: SMALL_PHONE, textScale: 1.5},
  {language: 'zh-Hans', viewport: SMALL_PHONE, textScale: 1},
  {language: 'zh-Hans', viewport: LARGE_PHONE, textScale: 1.5},
] as const;

const LONG_NAME =
  'Exploitatierecht goud GMD 117/95, Boven-Saramacca, blok Noord-Oost 金矿';
const CLAIMS = [
  buildTestClaim({name: LONG_NAME, points: buildRingPoints({cornerCount: 7})}),
  buildTestClaim({
    name: 'Test pits',
    kind: 'markers',
    points: buildRingPoints({center: {lat: 5.03, lng: -55.16}}),
  }),
];

async function visitEmptyScreens({page, t, pressButton, checkScreen}) {
  await checkScreen('map-empty');
  await page.getByRole('switch', {name: t('map.followUser')}).click();
  await checkScreen('map-denied');
  await openTab(page, 'Markers');
  await checkScreen('markers-empty');
  await pressButton('markers.scan');
  await checkScreen('scan-denied');
  await pressButton('common.back');
  await openTab(page, 'Capture');
  await checkScreen('capture');
  await pressButton('capture.takePhoto');
  await checkScreen('capture-denied');
}

async function visitReadingScreens({page, t, pressButton, checkScreen}) {
  await openTab(page, 'Capture');
  await pickFile(
    page,
    t('capture.pickImage'),
    'dev/samples/suriname-swapped.jpg',
  );
  await getButton(page, t('common.cancel')).waitFor();
  await checkScreen('reading');
  await pressButton('common.cancel');
  await checkScreen('reading-cancelled');
  await updateSimulation(page, {reader: 'model'});
  await pressButton('common.retry');
  await page.getByTestId('corner-row').first().waitFor();
  await checkScreen('review');
  await getButton(page, t('review.openPhoto')).first().click();
  await checkScreen('photo');
  await pressButton('common.back');
  await pressButton('review.addPage');
  await checkScreen('add-page');
  await pressButton('common.back');
  await pressButton('common.back');
  await page.getByTestId('draft').scrollIntoViewIfNeeded();
  await checkScreen('capture-drafts');
}

async function visitEditingScreens({page, t, pressButton, checkScreen}) {
  await openTab(page, 'Capture');
  await pressButton('capture.paste.title');
  await getField(page, t('capture.paste.label')).fill(
    'Post;Easting;Northing\n1;699500;575000\n2;700500;576000\n3;700500;575000\n4;699500;576000\n5;699000;?',
  );
  await checkScreen('paste');
  await pressButton('capture.paste.submit');
  await pressButton('review.zone.choose');
  await checkScreen('zone');
  await getField(page, t('review.zone.search')).fill('21N');
  await page
    .getByRole('button', {name: t('review.zone.north', {number: 21})})
    .click();
  await checkScreen('review-warnings');
  await pressButton('review.show');
  await checkScreen('row-editor');
  await pressButton('common.save');
  await pressButton('review.save.submit.polygon');
  await checkScreen('save');
  await getField(page, t('common.name')).fill('Sara Kreek');
  await pressButton('review.save.submit.polygon');
  await checkScreen('save-warnings');
}

async function visitClaimScreens({page, t, pressButton, checkScreen}) {
  await page.getByRole('switch', {name: t('map.ruler.title')}).click();
  await page.mouse.click(100, 200);
  await page.mouse.click(220, 260);
  await checkScreen('map-ruler');
  await pressButton('map.download');
  await checkScreen('area-download');
  await openTab(page, 'Markers');
  await checkScreen('markers');
  await openClaim(page, LONG_NAME);
  await checkScreen('claim');
  for (const key of ['claim.download', 'claim.rename', 'common.delete']) {
    await page.getByRole('button', {name: t(key)}).click();
    await checkScreen(key);
    await pressButton('common.close');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await pressButton('share.shareQr');
  await checkScreen('share');
  const buffer = await page
    .getByRole('img', {name: t('share.qrCode')})
    .screenshot();
  await pressButton('share.scan.action');
  await checkScreen('scan');
  await page
    .getByLabel('Camera frames')
    .setInputFiles({name: 'code.png', mimeType: 'image/png', buffer});
  await page.getByRole('heading', {name: t('share.import.title')}).waitFor();
  await checkScreen('import');
}

async function visitSettingsScreens({page, t, pressButton, checkScreen}) {
  await openTab(page, 'Settings');
  await checkScreen('settings');
  await page.getByRole('button', {name: t('settings.about.title')}).click();
  await checkScreen('about');
  await pressButton('common.back');
  await page.getByRole('button', {name: t('settings.reader.title')}).click();
  await page
    .getByRole('switch', {name: t('settings.reader.useServer')})
    .click();
  await pressButton('common.save');
  await checkScreen('reader');
}

const TOURS = [
  [
    'empty and denied',
    visitEmptyScreens,
    {simulation: {gps: 'denied', isCameraDenied: true, isOffline: true}},
  ],
  ['reading', visitReadingScreens, {simulation: {reader: 'hanging'}}],
  ['editing', visitEditingScreens, {}],
  ['claim', visitClaimScreens, {claims: CLAIMS}],
  ['settings', visitSettingsScreens, {}],
] as const;

for (const {language, viewport, textScale} of VARIANTS) {
  test.describe(`${language} ${viewport.width} x${textScale}`, () => {
    test.use({viewport});
    const {t} = createI18n(language);

    for (const [name, visitScreens, initialState] of TOURS) {
      test(`${name} screens pass the audit`, async ({page}) => {
        test.slow();
        const errors = collectErrors(page);
        await openApp(page, {...initialState, settings: {language}});
        await scaleText(page, textScale);

        await visitScreens({
          page,
          t,
          pressButton: key => getButton(page, t(key)).click(),
          checkScreen: screenName =>
            auditScreen(page, `${language}-${viewport.width}-${screenName}`),
        });

        expect(errors).toEqual([]);
      });
    }
  });
}
