import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import {INERT_PAGE_URL, seedRecords} from '../../dev/automation/seedRecords';
import type {Simulation} from '../../dev/browser/simulation';
import {claimCollection} from '../../src/claims/claim';
import type {Claim} from '../../src/claims/claim';
import type {MapRegion} from '../../src/map/types';
import {
  DEFAULT_SETTINGS,
  settingsCollection,
} from '../../src/settings/settings';
import type {Settings} from '../../src/settings/settings';

interface InitialState {
  claims?: Claim[];
  settings?: Partial<Settings>;
  simulation?: Partial<Simulation>;
}

export async function openApp(
  page: Page,
  {claims = [], settings, simulation = {}}: InitialState = {},
) {
  await page.goto(INERT_PAGE_URL);
  await seedRecords(page, claimCollection, claims);
  await seedRecords(page, settingsCollection, [
    {...DEFAULT_SETTINGS, ...settings},
  ]);
  await page.evaluate(
    json => sessionStorage.setItem('simulation', json),
    JSON.stringify(simulation),
  );
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();
}

export function updateSimulation(page: Page, changes: Partial<Simulation>) {
  return page.evaluate(values => window.updateSimulation(values), changes);
}

export function openTab(
  page: Page,
  name: 'Map' | 'Markers' | 'Capture' | 'Settings',
) {
  return page.getByTestId(`tab-${name}`).click();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

/** Ignores the screens beneath the current one, which stay in the DOM. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope
    .getByText(text)
    .and(scope.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

export async function openClaim(page: Page, name: string) {
  await openTab(page, 'Markers');
  await page.getByRole('button', {name}).click();
}

export async function getMapRegion(page: Page): Promise<MapRegion> {
  return JSON.parse(
    await page
      .getByTestId('main-map')
      .locator('[data-region]')
      .getAttribute('data-region'),
  );
}

/** Waits for a debounced write, so that a reload does not race it. */
export async function waitForStoredText(page: Page, text: string) {
  await expect
    .poll(async () => {
      const {origins} = await page.context().storageState({indexedDB: true});
      const records = origins[0].indexedDB.find(
        ({name}) => name === 'cornerpost-records',
      ).stores[0].records;
      return records.some(({value}) => value.includes(text));
    })
    .toBe(true);
}
