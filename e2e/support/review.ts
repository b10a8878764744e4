import {expect} from '@playwright/test';
import type {FileChooser, Locator, Page} from '@playwright/test';
import {getButton, openTab} from './app';

export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function captureSample(page: Page, fileName: string) {
  await openTab(page, 'Capture');
  await pickFile(
    page,
    fileName.endsWith('.pdf') ? 'Open a PDF' : 'Take a photo',
    `dev/samples/${fileName}`,
  );
}

export async function pasteTable(page: Page, lines: string[]) {
  await openTab(page, 'Capture');
  await getButton(page, 'Paste a table').click();
  await getField(page, 'Table text').fill(lines.join('\n'));
  await getButton(page, 'Read the text').click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function submitSaveForm(page: Page, name: string) {
  await getButton(page, 'Save').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, /^Save (claim|markers)$/).click();
}

/** Asserts that the "lat, lng" texts match `expectedPoints` to within 1e-5 degrees. */
export async function expectPositions(
  positions: Locator,
  expectedPoints: number[][],
) {
  await expect
    .poll(async () =>
      (await positions.allTextContents()).map(text =>
        text.split(',').map(Number),
      ),
    )
    .toEqual(
      expectedPoints.map(point =>
        point.map(degrees => expect.closeTo(degrees, 5)),
      ),
    );
}
