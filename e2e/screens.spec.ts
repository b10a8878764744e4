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

async function visitEmptyScreens({page, t, press, audit}) {
  await audit('map-empty');
  await page.getByRole('switch', {name: t('map.followUser')}).click();
  await audit('map-denied');
  await openTab(page, 'Markers');
  await audit('markers-empty');
  await press('markers.scan');
  await audit('scan-denied');
  await press('common.back');
  await openTab(page, 'Capture');
  await audit('capture');
  await press('capture.takePhoto');
  await audit('capture-denied');
}

async function visitReadingScreens({page, t, press, audit}) {
  await openTab(page, 'Capture');
  await pickFile(
    page,
    t('capture.pickImage'),
    'dev/samples/suriname-swapped.jpg',
  );
  await getButton(page, t('common.cancel')).waitFor();
  await audit('reading');
  await press('common.cancel');
  await audit('reading-cancelled');
  await updateSimulation(page, {reader: 'model'});
  await press('common.retry');
  await page.getByTestId('corner-row').first().waitFor();
  await audit('review');
  await getButton(page, t('review.openPhoto')).first().click();
  await audit('photo');
  await press('common.back');
  await press('review.addPage');
  await audit('add-page');
  await press('common.back');
  await press('common.back');
  await page.getByTestId('draft').scrollIntoViewIfNeeded();
  await audit('capture-drafts');
}

async function visitEditingScreens({page, t, press, audit}) {
  await openTab(page, 'Capture');
  await press('capture.paste.title');
  await getField(page, t('capture.paste.label')).fill(
    'Post;Easting;Northing\n1;699500;575000\n2;700500;576000\n3;700500;575000\n4;699500;576000\n5;699000;?',
  );
  await audit('paste');
  await press('capture.paste.submit');
  await press('review.zone.choose');
  await audit('zone');
  await getField(page, t('review.zone.search')).fill('21N');
  await page
    .getByRole('button', {name: t('review.zone.north', {number: 21})})
    .click();
  await audit('review-warnings');
  await press('review.show');
  await audit('row-editor');
  await press('common.save');
  await press('review.save.submit.polygon');
  await audit('save');
  await getField(page, t('common.name')).fill('Sara Kreek');
  await press('review.save.submit.polygon');
  await audit('save-warnings');
}

async function visitClaimScreens({page, t, press, audit}) {
  await page.getByRole('switch', {name: t('map.ruler.title')}).click();
  await page.mouse.click(100, 200);
  await page.mouse.click(220, 260);
  await audit('map-ruler');
  await press('map.download');
  await audit('area-download');
  await openTab(page, 'Markers');
  await audit('markers');
  await openClaim(page, LONG_NAME);
  await audit('claim');
  for (const key of ['claim.download', 'claim.rename', 'common.delete']) {
    await page.getByRole('button', {name: t(key)}).click();
    await audit(key);
    await press('common.close');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await press('share.shareQr');
  await audit('share');
  const buffer = await page
    .getByRole('img', {name: t('share.qrCode')})
    .screenshot();
  await press('share.scan.action');
  await audit('scan');
  await page
    .getByLabel('Camera frames')
    .setInputFiles({name: 'code.png', mimeType: 'image/png', buffer});
  await page.getByRole('heading', {name: t('share.import.title')}).waitFor();
  await audit('import');
}

async function visitSettingsScreens({page, t, press, audit}) {
  await openTab(page, 'Settings');
  await audit('settings');
  await page.getByRole('button', {name: t('settings.about.title')}).click();
  await audit('about');
  await press('common.back');
  await page.getByRole('button', {name: t('settings.reader.title')}).click();
  await page
    .getByRole('switch', {name: t('settings.reader.useServer')})
    .click();
  await press('common.save');
  await audit('reader');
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
          press: key => getButton(page, t(key)).click(),
          audit: screenName =>
            auditScreen(page, `${language}-${viewport.width}-${screenName}`),
        });

        expect(errors).toEqual([]);
      });
    }
  });
}
