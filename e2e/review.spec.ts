import {expect, test} from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  updateSimulation,
  waitForStoredText,
} from './support/app';
import {
  expectPositions,
  getField,
  pasteTable,
  submitSaveForm,
} from './support/review';

const HEADINGS = 'Point\tLatitude\tLongitude';
const [A, B, C, D] = [
  [5.2, -55.2],
  [5.2, -55.19],
  [5.21, -55.19],
  [5.21, -55.2],
];
const buildTable = (...points) => [
  HEADINGS,
  ...points.map((point, index) => [index + 1, ...point].join('\t')),
];

const SWAPPED_DUTCH_TABLE = [
  'Punt;Noorderbreedte;Westerlengte',
  '1;55°12\'00";5°12\'00"',
  '2;55°11\'24";5°12\'00"',
  '3;55°11\'24";5°12\'36"',
];

const getPositions = page => page.getByTestId('corner-position');

async function startTyping(page) {
  await openTab(page, 'Capture');
  await getButton(page, 'Type the points').click();
}

test.beforeEach(({page}) => openApp(page));

test.describe('automatic fixes', () => {
  test('Revert restores the printed order and keeps an edit', async ({
    page,
  }) => {
    await pasteTable(page, SWAPPED_DUTCH_TABLE);
    await expectPositions(getPositions(page), [A, B, C]);
    await getPositions(page).first().click();
    await getField(page, 'Latitude').fill('5°09\'00"');

    await getButton(page, 'Revert').click();

    await expectPositions(getPositions(page), [
      [55.2, -5.15],
      [55.19, -5.2],
      [55.19, -5.21],
    ]);
  });

  test('a reverted fix can be applied again', async ({page}) => {
    await pasteTable(page, SWAPPED_DUTCH_TABLE);
    await getButton(page, 'Revert').click();

    await getButton(page, 'Apply again').click();

    await expectPositions(getPositions(page), [A, B, C]);
  });

  test('a datum banner gives the size of the shift', async ({page}) => {
    await pasteTable(page, [
      'Suriname, datum Zanderij',
      ...buildTable(A, B, C),
    ]);

    await expect(
      page.getByText(/Corners moved 3\d\d m, from the paper’s Zanderij datum/),
    ).toBeVisible();
  });
});

test.describe('typing', () => {
  test('a comma is a decimal mark', async ({page}) => {
    await startTyping(page);
    await getField(page, 'Latitude').fill('5,2083');
    await getField(page, 'Longitude').fill('-55,1234');

    await expectPositions(getPositions(page), [[5.2083, -55.1234]]);
  });

  test('UTM values convert once a zone is picked', async ({page}) => {
    await startTyping(page);
    await getField(page, 'Latitude').fill('699500');
    await page.keyboard.press('Enter');
    await page.keyboard.type('575000');
    await getButton(page, 'Choose the zone').click();

    await getField(page, 'Search by country or zone').fill('suriname');
    await page.getByRole('button', {name: 'UTM zone 21 north'}).click();

    await expectPositions(getPositions(page), [[5.1994924, -55.2000789]]);
  });

  test('the symbol keys insert at the caret', async ({page}) => {
    await startTyping(page);
    await getField(page, 'Latitude').pressSequentially('530');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('ArrowLeft');

    await getButton(page, 'Degree sign').click();
    await page.keyboard.type('12');
    await getButton(page, 'Minute sign').click();

    await expect(getField(page, 'Latitude')).toHaveValue("5°12'30");
  });

  test('text typed just before Save is saved', async ({page}) => {
    await pasteTable(page, buildTable(A, B, C));
    await getPositions(page).first().click();
    await getField(page, 'Latitude').fill('5.195');

    await submitSaveForm(page, 'Sara Kreek');

    await expectPositions(page.getByTestId('vertex-position'), [
      [5.195, -55.2],
      B,
      C,
    ]);
  });

  test('an unfinished review survives a restart', async ({page}) => {
    await startTyping(page);
    await getField(page, 'Latitude').fill('5.2');
    await getField(page, 'Longitude').fill('-55.19');
    await getButton(page, 'Back').click();
    await waitForStoredText(page, '"-55.19"');

    await page.reload();
    await openTab(page, 'Capture');
    await page.getByText('Not saved yet').click();

    await expectPositions(getPositions(page), [B]);
  });
});

test.describe('rows', () => {
  test.beforeEach(async ({page}) => {
    await pasteTable(page, buildTable(A, B, C, D));
    await getPositions(page).nth(1).click();
  });

  test('a deleted row comes back with Undo', async ({page}) => {
    await getButton(page, 'Delete this point').click();
    await expectPositions(getPositions(page), [A, C, D]);

    await getButton(page, 'Undo').click();

    await expectPositions(getPositions(page), [A, B, C, D]);
  });

  test('a row moves down', async ({page}) => {
    await getButton(page, 'Move down').click();

    await expectPositions(getPositions(page), [A, C, B, D]);
  });

  test('the columns can be swapped by hand', async ({page}) => {
    await getButton(page, 'Swap the columns').click();

    await expectPositions(
      getPositions(page),
      [A, B, C, D].map(([lat, lng]) => [lng, lat]),
    );
  });
});

test.describe('warnings and questions', () => {
  test('a crossing boundary can be put in order', async ({page}) => {
    await pasteTable(page, buildTable(A, B, D, C));

    await getButton(page, 'Put in order').click();

    await expect(
      page.getByText('Suriname · 122.6 ha · 4 corners'),
    ).toBeVisible();
  });

  test('saving with an unreadable row needs a confirmation that names it', async ({
    page,
  }) => {
    await pasteTable(page, buildTable(A, B, ['5.2?', -55.19], D));
    await submitSaveForm(page, 'Sara Kreek');
    await expect(
      page.getByText('Row 3 cannot be read and will be left out.'),
    ).toBeVisible();

    await getButton(page, 'Save anyway').click();

    await expectPositions(page.getByTestId('vertex-position'), [A, B, D]);
  });

  test('Show scrolls to a flagged row far down a long list', async ({page}) => {
    const points = Array.from({length: 200}, (_, index) =>
      [
        5.2 + 0.01 * Math.cos(index / 32),
        -55.2 + 0.01 * Math.sin(index / 32),
      ].map(value => value.toFixed(6)),
    );
    await pasteTable(page, buildTable(...points.with(150, ['5.2?', '-55.21'])));

    await getButton(page, 'Show').click();

    await expect(
      page.getByText('Corner 151 could not be read'),
    ).toBeInViewport();
  });

  test('a list that was split wrongly saves as one boundary', async ({
    page,
  }) => {
    await pasteTable(page, buildTable(A, B, C, D).toSpliced(4, 0, 'Part II'));

    await page.getByRole('button', {name: 'It is all one boundary'}).click();
    await submitSaveForm(page, 'Sara Kreek');

    await expectPositions(page.getByTestId('vertex-position'), [A, B, C, D]);
  });

  test('two parcels are never merged', async ({page}) => {
    const shifted = [A, B, C].map(([lat, lng]) => [
      Number((lat + 0.1).toFixed(2)),
      lng,
    ]);
    await pasteTable(page, [
      'Block A',
      ...buildTable(A, B, C, D),
      'Block B',
      ...buildTable(...shifted),
    ]);

    await page.getByRole('button', {name: 'Block B'}).click();

    await expectPositions(getPositions(page), shifted);
  });
});

test.describe('saving', () => {
  test('a name is required', async ({page}) => {
    await pasteTable(page, buildTable(A, B, C));
    await submitSaveForm(page, '  ');

    await expect(page.getByRole('alert')).toHaveText(
      'Enter a name of 1 to 80 characters.',
    );
  });

  test('two points default to markers', async ({page}) => {
    await pasteTable(page, buildTable(A, B));
    await getButton(page, 'Save').click();

    await expect(page.getByRole('radio', {name: 'Markers'})).toBeChecked();
  });

  test('a failed save says so and can be repeated', async ({page}) => {
    await pasteTable(page, buildTable(A, B, C));
    await updateSimulation(page, {isDiskFull: true});
    await submitSaveForm(page, 'Sara Kreek');
    await expect(getVisibleText(page, 'Not saved. Free up')).toBeVisible();

    await updateSimulation(page, {isDiskFull: false});
    await getButton(page, 'Save claim').click();

    await expectPositions(page.getByTestId('vertex-position'), [A, B, C]);
  });
});
